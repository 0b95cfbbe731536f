import type { en } from './en';

export const es: typeof en = {
  formerMember: 'Un antiguo miembro',
  quoted: '«{{value}}»',

  'detail.done': 'Hecha {{day}}',
  'detail.Open': 'Sin empezar',
  'detail.Working': 'En curso',
  'detail.due': 'para {{day}}',
  'detail.late': 'era para {{day}}',
  'detail.silent': 'sin noticias desde {{day}}',

  'review.empty': 'No se terminó nada entre el {{from}} y el {{to}}.',
  'review.period': 'Esta evaluación abarca del {{from}} al {{to}}.',
  'review.own_one': 'Terminé una tarea.',
  'review.own_other': 'Terminé {{count, number}} tareas.',
  'review.allOnTime_one': 'La que tenía fecha llegó a tiempo.',
  'review.allOnTime_other': 'Las {{count, number}} que tenían fecha llegaron a tiempo.',
  'review.someOnTime': 'Cumplí {{onTime, number}} de mis {{count, number}} fechas de entrega.',
  'review.handedOff_one': 'Delegué una tarea y la seguí hasta el final.',
  'review.handedOff_other': 'Delegué {{count, number}} tareas y las seguí hasta el final.',
  'review.heading.own': 'Lo que hice',
  'review.heading.handedOff': 'Lo que delegué',
  'review.inGroup_one': 'En {{name}}, terminé una tarea.',
  'review.inGroup_other': 'En {{name}}, terminé {{count, number}} tareas.',
  'review.forPerson_one': 'Para {{name}}, terminé una tarea.',
  'review.forPerson_other': 'Para {{name}}, terminé {{count, number}} tareas.',
  'review.forMyself_one': 'Por iniciativa propia, terminé una tarea.',
  'review.forMyself_other': 'Por iniciativa propia, terminé {{count, number}} tareas.',

  'heading.done': 'Hecho',
  'heading.working': 'En curso',
  'heading.late': 'Con retraso',
  'heading.quiet': 'Sin noticias',
  'heading.waiting': 'Sin empezar',
  'heading.due': 'Para esta semana',
  'by.done_one': '{{name}} terminó una tarea.',
  'by.done_other': '{{name}} terminó {{count, number}} tareas.',
  'by.working_one': '{{name}} está con una tarea.',
  'by.working_other': '{{name}} está con {{count, number}} tareas.',
  'by.late_one': '{{name}} tiene una tarea con la fecha vencida.',
  'by.late_other': '{{name}} tiene {{count, number}} tareas con la fecha vencida.',
  'by.quiet_one': '{{name}} tiene una tarea por la que conviene preguntar.',
  'by.quiet_other': '{{name}} tiene {{count, number}} tareas por las que conviene preguntar.',
  'by.waiting_one': '{{name}} tiene una tarea por empezar.',
  'by.waiting_other': '{{name}} tiene {{count, number}} tareas por empezar.',
  'tally.done_one': '1 hecha',
  'tally.done_other': '{{count, number}} hechas',
  'tally.working': '{{count, number}} en curso',
  'tally.late': '{{count, number}} con retraso',
  'tally.quiet': '{{count, number}} sin noticias',
  'tally.waiting': '{{count, number}} sin empezar',
  'tally.due': '{{count, number}} por vencer',

  'week.empty': 'No hay nada para esta semana, ni nada sin noticias.',
  'week.overview': 'Del {{from}} al {{to}}: {{tally}}.',
  'week.late_one': 'Una de tus tareas tiene la fecha vencida.',
  'week.late_other': '{{count, number}} de tus tareas tienen la fecha vencida.',
  'week.due_one': 'Hay una tarea para {{when}}.',
  'week.due_other': 'Hay {{count, number}} tareas para {{when}}.',
  'week.done_one': 'Terminaste una tarea.',
  'week.done_other': 'Terminaste {{count, number}} tareas.',

  'summary.empty':
    '{{group}}: no hay nada pendiente ni se terminó nada en los últimos {{days}} días.',
  'summary.done_one': '{{group}}: se terminó una tarea en los últimos {{days}} días.',
  'summary.done_other':
    '{{group}}: se terminaron {{count, number}} tareas en los últimos {{days}} días.',
  'summary.noneDone': '{{group}}: no se terminó nada en los últimos {{days}} días.',
  'summary.open': 'Pendiente: {{tally}}.',
  'summary.noneOpen': 'No queda nada pendiente.',

  'talk.empty':
    '{{name}} no tiene nada pendiente que puedas ver, ni terminado en los últimos {{days}} días.',
  'talk.overview': '{{name}}, en los últimos {{days}} días: {{tally}}.',
  'talk.heading.wins': 'Logros que reconocer',
  'talk.heading.help': 'Dónde puedes ayudar',
  'talk.heading.ahead': 'Lo que viene',
  'talk.heading.values': 'Tus valores en la práctica',
  'talk.done_one': 'Agradece a {{name}} que terminara esto. Pregunta qué salió bien.',
  'talk.done_other':
    'Agradece a {{name}} que terminara {{count, number}} tareas. Pregunta cuál fue la más importante.',
  'talk.request_one': '{{name}} espera tu respuesta sobre esto. Aprovecha para resolverlo.',
  'talk.request_other':
    '{{name}} espera tu respuesta en {{count, number}} tareas. Aprovecha para resolverlas.',
  'talk.late_one':
    'Una tarea tiene la fecha vencida. Pregunta qué la frena y acuerda una nueva fecha.',
  'talk.late_other':
    '{{count, number}} tareas tienen la fecha vencida. Pregunta qué las frena y qué se podría descartar.',
  'talk.quiet_one':
    'Una tarea lleva un tiempo sin noticias. Pregunta si está clara y si aún vale la pena.',
  'talk.quiet_other':
    '{{count, number}} tareas llevan un tiempo sin noticias. Pregunta si están claras y si aún valen la pena.',
  'talk.working_one': 'Hay una tarea en curso. Pregunta qué ayudaría.',
  'talk.working_other': 'Hay {{count, number}} tareas en curso. Pregunta si la carga es llevadera.',
  'talk.waiting_one': 'Hay una tarea sin empezar. Pregunta qué necesita {{name}} para comenzar.',
  'talk.waiting_other': 'Hay {{count, number}} tareas sin empezar. Acuerda cuál va primero.',
  'value.topic':
    '{{value}}: este trabajo tiene que ver. Pregunta a {{name}} cómo influyó en su enfoque.',
  'value.reliability': '{{value}}: aquí {{name}} cumplió la fecha acordada. Dile que lo notaste.',
  'value.openness': '{{value}}: aquí {{name}} mantuvo a los demás al tanto. Cuéntale cómo ayudó.',
  'value.speed':
    '{{value}}: aquí {{name}} se puso en marcha en un día. Pregunta qué lo hizo fácil.',
  'value.teamwork': '{{value}}: aquí {{name}} respondió por el equipo. Pregunta quién ayudó.',
  'value.unseen':
    'Ninguna de estas tareas habla de {{values}}. Pide a {{name}} un ejemplo reciente.',
};
