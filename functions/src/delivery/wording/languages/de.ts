import type { RecipientPhrases } from './en';

export const de: RecipientPhrases = {
  headings: {
    handOff: name => `${name} bittet dich`,
    checkIn: name => `${name} fragt nach`,
    note: name => `${name} hat eine Notiz geschrieben`,
    dueChanged: name => `${name} hat den Termin geändert`,
    dueKept: name => `${name} bleibt beim Termin`,
    reopened: name => `${name} hat die Aufgabe wieder geöffnet`,
    cancelled: name => `${name} hat die Aufgabe abgesagt`,
    takenOff: name => `${name} hat das von deiner Liste genommen`,
  },
  severalTasks: (name, count) => `${name} hat ${count} Aufgaben für dich`,
  severalUpdates: (name, count) => `${name} hat ${count} Aufgaben aktualisiert`,
  colon: ': ',
  due: date => `Bis ${date}`,
  noDue: 'Kein Termin',
  open: 'Aufgabe öffnen',
  translated: 'Automatisch übersetzt.',
  noAccount: name =>
    `Ohne Konto und ohne App. Antworten auf diese E-Mail gehen an ${name}. Auf der Seite der Aufgabe kannst du diese Nachrichten abbestellen.`,
  sentWith: 'Gesendet mit Overto.',
  stop: name => `Keine Nachrichten mehr von ${name}`,
  emailSettings: 'E-Mails auswählen, die du bekommst',
};
