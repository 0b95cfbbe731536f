import type { Translator } from '../../functions/src/translation/translator';

/** The demo's words in both of the app's languages. The translations are model-written. */
const TEXTS: [english: string, spanish: string][] = [
  ['Fix the sink', 'Arreglar el fregadero'],
  [
    'It drips underneath. The key is at reception.',
    'Gotea por debajo. La llave está en recepción.',
  ],
  ['I have the part now. I’ll come by early tomorrow.', 'Ya tengo la pieza. Paso mañana temprano.'],
  ['Book the dentist for the kids', 'Pedir cita con el dentista para los niños'],
  ['Return the library books', 'Devolver los libros a la biblioteca'],
  ['Pay for the school trip', 'Pagar la excursión escolar'],
  ['Renew my passport', 'Renovar mi pasaporte'],
  ['Renew the lease', 'Renovar el contrato de alquiler'],
  [
    'Same terms as last year, if they will take them.',
    'Las mismas condiciones que el año pasado, si las aceptan.',
  ],
  ['Order the banners', 'Encargar las pancartas'],
  ['Send the Q2 deck', 'Enviar la presentación del segundo trimestre'],
  [
    'Ten slides at most. The board reads it on the train.',
    'Diez diapositivas como mucho. El consejo la lee en el tren.',
  ],
  ['Can we add a slide on hiring?', '¿Podemos añadir una diapositiva sobre contratación?'],
  ['Yes, send me the headcount.', 'Sí, envíame el número de personas.'],
  ['Numbers are in', 'Ya llegaron las cifras'],
  ['Finance closes late', 'Finanzas cierra tarde'],
  ['Review the press release', 'Revisar la nota de prensa'],
  ['Book the venue', 'Reservar el local'],
  ['Down to two. Visiting both this afternoon.', 'Quedan dos. Visito los dos esta tarde.'],
  ['Take the one with the lift.', 'Elige el que tiene ascensor.'],
  ['Quote for the catering', 'Presupuesto para el catering'],
  ['Update the price list', 'Actualizar la lista de precios'],
  ['Draft the launch email', 'Redactar el correo de lanzamiento'],
  ['Approve the hiring plan', 'Aprobar el plan de contratación'],
  ['Write the keynote outline', 'Escribir el esquema de la ponencia'],
  ['Sign off the launch budget', 'Aprobar el presupuesto del lanzamiento'],
  ['Came in 8% under the first estimate.', 'Quedó un 8 % por debajo de la primera estimación.'],
];

/** Stands in for a model server. Any other text, or language, stays as it was written. */
export const demoTranslator: Translator = {
  translate: async (texts, to) =>
    texts.map(text => {
      const [en, es] = TEXTS.find(pair => pair.includes(text)) ?? [];
      return (to === 'en' && en) || (to === 'es' && es) || null;
    }),
};
