export const sync = {
  pending: 'Por enviar',
  offline_zero: 'Sin conexión. Los cambios se guardan hasta que vuelva.',
  offline_one: 'Sin conexión. Hay 1 cambio en espera.',
  offline_other: 'Sin conexión. Hay {{count}} cambios en espera.',
  unreachable_one: 'Overto no responde. Hay 1 cambio en espera.',
  unreachable_other: 'Overto no responde. Hay {{count}} cambios en espera.',
  troubled_one: '1 cambio no se ha guardado. Échale un vistazo',
  troubled_other: '{{count}} cambios no se han guardado. Échales un vistazo',
  refused: 'Tu cambio no se ha guardado. {{why}}',
  refusedFor: 'Tu cambio en «{{title}}» no se ha guardado. {{why}}',
  kept: 'Conservamos lo que escribiste.',
  notStored:
    'No queda espacio en este dispositivo. Deja Overto abierto hasta que se envíe el cambio.',
  gone: {
    user: 'Esta cuenta ya no existe, así que se ha cerrado tu sesión.',
    kid: 'Este dispositivo ya no está vinculado. Pide otro código a tu adulto.',
  },
  firstLoad: {
    title: 'Sin conexión',
    body: 'Overto necesita conectarse una vez para traer tus tareas a este dispositivo.',
  },
  crashed: {
    title: 'No se ha podido cargar',
    body: 'Tus tareas y lo que escribiste están a salvo.',
  },
  unsent: {
    title: 'Sin enviar',
    stuck: 'Seguimos sin poder guardar esto, y lo seguiremos intentando.',
    discard: 'Descartar',
    emptyTitle: 'No hay nada atascado',
    emptyBody: 'Si un cambio no se puede guardar, lo que escribiste queda aquí.',
  },
};

export const notices = {
  created: '{{name}} te la ha encargado',
  reassigned: '{{name}} te la ha encargado',
  handed_back: '{{name}} la ha devuelto',
  started: '{{name}} ha empezado',
  note: '{{name}}: {{text}}',
  checkin_sent: '{{name}}: {{text}}',
  time_requested: '{{name}} pide más tiempo',
  done: '{{name}} la ha terminado',
  summary: 'Novedades en {{count}} tareas',
  offer: {
    title: 'No te pierdas nada',
    body: 'Recibe un aviso cuando alguien te encargue una tarea, o empiece, comente o termine una tuya.',
    allow: 'Permitir avisos',
  },
};
