export const problems = {
  required: 'Esto no puede quedar vacío.',
  tooLong: 'Es demasiado largo. El máximo es de {{max, number}} caracteres.',
  email: 'Eso no parece una dirección de correo.',
  phone: 'Eso no parece un número de teléfono. Si es de otro país, empieza por + y su prefijo.',
  date: 'Elige una fecha de este siglo o del siguiente.',
  code: 'Escribe los seis dígitos.',
  password: 'Usa al menos 8 caracteres.',
};

export const failures = {
  offline: 'No hay conexión con Overto. Revisa la tuya y vuelve a intentarlo.',
  server: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo en un momento.',
  invalid: 'Hay algo que no está bien. Revísalo y vuelve a intentarlo.',
  signedOut: 'Se ha cerrado tu sesión. Vuelve a entrar para seguir.',
  notFound: 'Eso ya no está aquí.',
  notAllowed: 'No puedes hacer eso aquí.',
  wrongPassword:
    'El correo y la contraseña no coinciden. Prueba otra vez o pide un código por correo.',
  tooManyTries: 'Demasiados intentos. Espera unos minutos o pide un código por correo.',
  wrongCode: 'Ese código no es correcto. Mira el último correo y prueba otra vez.',
  expiredCode: 'Ese código ya no sirve. Pide uno nuevo.',
  tooManyCodes:
    'Son muchos códigos: enviamos hasta {{codesPerAddressPerHour}} por hora. Prueba más tarde.',
  tooManyWrongCodes:
    'El límite es de {{wrongCodesPerDay}} códigos erróneos al día. Usa tu contraseña o prueba mañana.',
  mailFailed: 'No hemos podido enviar un correo a esa dirección. Revísala y prueba otra vez.',
  staleSignIn: 'Primero confirma que eres tú.',
  linkInactive: 'Este enlace ya no está activo.',
  tooManyLinkChanges: 'Este enlace ha llegado a sus {{linkChangesPerDay}} cambios de hoy.',
  tooManyMessages: 'Has llegado al límite de {{messagesPerSenderPerDay}} mensajes de hoy.',
  stopped: 'Ha pedido no recibir mensajes tuyos.',
  proRequired: 'Esto es parte de Pro, y tu periodo Pro ha terminado.',
  tooManyRuns:
    'Has usado las {{assistantRunsPerDay}} consultas al asistente de hoy. Prueba mañana.',
  unreadable: 'No se ha podido leer, prueba otra vez',
  modelUnavailable: 'El asistente no responde ahora. Vuelve a intentarlo en un momento.',
  groupFull: 'En un grupo caben hasta {{groupMembers}} personas.',
  lastLeader: 'Un grupo necesita a alguien al frente. Nombra antes a otra persona.',
  tooManyKids: 'Puedes añadir hasta {{kids}} peques.',
  kidNameTaken: 'Ya tienes un peque con ese nombre. Añade una inicial o usa un apodo.',
  wrongPairingCode: 'Ese código no ha funcionado. Revisa los números o pide otro a tu adulto.',
  expiredPairingCode: 'Ese código ya se usó o es muy viejo. Pide otro a tu adulto.',
  pairingLocked: 'Demasiados intentos. Descansa 10 minutos y prueba otra vez.',
};

export const refusals = {
  invalid: 'Había algo que no estaba bien.',
  notFound: 'La tarea se ha eliminado o ya no estás en ella.',
  notAllowed: 'Solo puede hacerlo quien creó la tarea.',
  notAssignee: 'La tarea ha pasado a otra persona.',
  cancelled: 'La tarea se ha cancelado.',
  alreadyDone: 'La tarea ya está hecha.',
  requestChanged: 'Esa petición ya se ha respondido o ha cambiado.',
  unknownPerson: 'Ya no se puede contactar con esa persona.',
  unknownGroup: 'Ya no estás en ese grupo.',
  tooManyTasks:
    'Puedes tener hasta {{activeTasks, number}} tareas activas. Termina o cancela alguna antes.',
};
