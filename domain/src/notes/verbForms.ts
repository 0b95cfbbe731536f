import { fold } from '../text/fold';
import { wordSet } from '../words/phrases';
import { isTaskVerb } from '../words/verbs';

const IRREGULAR = new Map(
  Object.entries({
    hacer: 'hara hare hago hace',
    poner: 'pondra pondre pongo',
    proponer: 'propondra propondre',
    pedir: 'pido pide',
    traer: 'traigo',
    recoger: 'recojo',
    conseguir: 'consigo consigue',
    cerrar: 'cierro cierra',
  }).flatMap(([infinitive, forms]) => forms.split(' ').map(form => [form, infinitive])),
);

/** The present tense has no ending of its own, so only these verbs are known in it. */
const COMMON = wordSet(`
  actualizar agendar armar arreglar avisar buscar cambiar comprar confirmar contactar coordinar cotizar
  entregar enviar escribir hablar imprimir lavar limpiar llamar llevar mandar organizar pagar preguntar
  preparar recoger redactar reservar revisar sacar subir terminar traer
`);

const DESCRIBES = wordSet(
  'ser estar seguir quedar costar durar faltar llegar asistir empezar comenzar',
);

/** "Enviará" and, where asked, "envío" as "enviar". Null for any word that promises nothing. */
export function infinitiveOf(typed: string, { orPresent }: { orPresent: boolean }): string | null {
  const word = fold(typed);
  if (/[aei]r(?:[áé]|án)$|dr[áé]$/.test(typed)) {
    const infinitive = IRREGULAR.get(word) ?? typed.replace(/(?:[áé]|án)$/, '');
    return DESCRIBES.has(fold(infinitive)) || infinitive.endsWith('dr') ? null : infinitive;
  }
  if (!/[aeo]$/.test(word) || isTaskVerb(word)) return null;
  const stem = word.slice(0, -1);
  if (COMMON.has(stem)) return stem;
  const present =
    IRREGULAR.get(word) ??
    ['ar', 'er', 'ir'].map(ending => stem + ending).find(verb => COMMON.has(verb));
  return orPresent ? (present ?? null) : null;
}

/** Words a task as an order: "be sending the deck" as "send the deck", "enviará" as "enviar". */
export function asOrder(words: string): string {
  return words
    .replace(
      /^(?:be )?([a-z]+)ing\b/,
      (whole, stem: string) => [stem, `${stem}e`, stem.slice(0, -1)].find(isTaskVerb) ?? whole,
    )
    .replace(/^\p{L}+/u, verb => infinitiveOf(verb, { orPresent: true }) ?? verb);
}
