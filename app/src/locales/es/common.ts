export const common = {
  areas: {
    Mine: 'Mías',
    HandedOff: 'Encargos',
    Groups: 'Grupos',
    Kids: 'Peques',
    Settings: 'Ajustes',
  },
  status: { Open: 'Abierta', Working: 'En curso', Done: 'Hecha', Cancelled: 'Cancelada' },
  ask: 'Preguntar',
  newTask: 'Nueva tarea',
  back: 'Atrás',
  close: 'Cerrar',
  save: 'Guardar',
  send: 'Enviar',
  copy: 'Copiar',
  copied: 'Copiado',
  retry: 'Reintentar',
  notNow: 'Ahora no',
  loading: 'Cargando…',
  openSettings: 'Abrir los ajustes del dispositivo',
  me: 'Yo',
  you: 'Tú',
  formerMember: 'Antiguo miembro',
  quote: '«{{text}}»',
};

export const dates = {
  yesterday: 'ayer',
  today: 'hoy',
  tomorrow: 'mañana',
  on: 'el {{date}}',
  at: '{{day}}, {{time}}',
  due: 'Para {{when}}',
  wasDue: 'Era para {{when}}',
  justNow: 'ahora mismo',
  minutesAgo: 'hace {{count}} min',
  hoursAgo: 'hace {{count}} h',
  daysAgo_one: 'hace 1 día',
  daysAgo_other: 'hace {{count}} días',
};

export const pro = {
  title: 'Esto es parte de Pro',
  body: 'Tu periodo Pro ha terminado. Con Pro vuelven las preguntas, los borradores de seguimiento, Pegar notas, las evaluaciones, los planes y la traducción. Tus listas y enlaces siguen funcionando sin él.',
  upgrade: 'Pasar a Pro',
  notOnSale: 'Pro aún no está a la venta.',
};
