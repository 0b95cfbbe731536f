export const plan = {
  title: 'Planéalo',
  what: '¿Cuál es el evento?',
  whatExample: 'Cumpleaños de Leo en el parque, unos 12 niños',
  when: '¿Cuándo es?',
  past: 'Ese día ya pasó. Elige hoy o un día posterior.',
  where: '¿Dónde es?',
  whereExample: 'Pueblo o ciudad',
  whereHint: 'Opcional. Añade el tiempo habitual, las horas de luz y lugares cercanos.',
  locate: 'Usar mi ubicación',
  notLocated: 'Tu ubicación no está disponible. Escribe la ciudad.',
  here: 'Donde estoy ahora',
  notHere: 'Donde estoy ahora. Escribir otro lugar',
  make: 'Hacer un plan',
  unknownPlace:
    'No encontramos ese lugar, así que falta el tiempo. Prueba solo con la ciudad, o con la más cercana.',
  weather: {
    label: 'Lo habitual en {{month}} en {{city}}',
    text_zero:
      'Máximas de {{high}}, mínimas de {{low}} y casi nada de lluvia. No es un pronóstico.',
    text_one:
      'Máximas de {{high}}, mínimas de {{low}} y un día de precipitación al mes. No es un pronóstico.',
    text_other:
      'Máximas de {{high}}, mínimas de {{low}} y {{count}} días de precipitación al mes. No es un pronóstico.',
  },
  daylight: { label: 'Horas de luz el {{day}}', text: 'De {{sunrise}} a {{sunset}}, hora local' },
  nearby: 'Cerca',
  credits: 'Datos: {{sources}}',
  group: 'Nuevo grupo',
  groupName: 'Nombre del grupo',
  needsName: 'Revisa primero el nombre del grupo.',
  onlyYou: 'Por ahora, solo tú. Quien reciba una tarea se une al grupo.',
  members: 'Contigo: {{names}}',
  checklist: 'Lista para {{day}}',
  create_one: 'Crear el grupo y 1 tarea',
  create_other: 'Crear el grupo y {{count}} tareas',
};
