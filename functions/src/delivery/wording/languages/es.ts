import type { RecipientPhrases } from './en';

export const es: RecipientPhrases = {
  headings: {
    handOff: name => `${name} te pide`,
    checkIn: name => `${name} pregunta cómo va`,
    note: name => `${name} dejó una nota`,
    dueChanged: name => `${name} cambió la fecha`,
    dueKept: name => `${name} mantiene la fecha`,
    reopened: name => `${name} reabrió esta tarea`,
    cancelled: name => `${name} canceló esta tarea`,
    takenOff: name => `${name} quitó esto de tu lista`,
  },
  severalTasks: (name, count) => `${name} te encargó ${count} tareas`,
  severalUpdates: (name, count) => `${name} actualizó ${count} tareas`,
  colon: ': ',
  due: date => `Para el ${date}`,
  noDue: 'Sin fecha',
  open: 'Abrir la tarea',
  translated: 'Traducido automáticamente.',
  noAccount: name =>
    `Sin cuenta ni aplicación. Si respondes a este correo, le llegará a ${name}. Puedes dejar de recibir estos mensajes desde la página de la tarea.`,
  sentWith: 'Enviado con Overto.',
  stop: name => `No recibir más mensajes de ${name}`,
  emailSettings: 'Elige qué correos recibes',
};
