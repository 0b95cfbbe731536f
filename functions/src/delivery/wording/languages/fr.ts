import type { RecipientPhrases } from './en';

export const fr: RecipientPhrases = {
  headings: {
    handOff: name => `${name} vous demande`,
    checkIn: name => `${name} prend des nouvelles`,
    note: name => `${name} a laissé une note`,
    dueChanged: name => `${name} a changé la date`,
    dueKept: name => `${name} maintient la date`,
    reopened: name => `${name} a rouvert cette tâche`,
    cancelled: name => `${name} a annulé cette tâche`,
    takenOff: name => `${name} a retiré ceci de votre liste`,
  },
  severalTasks: (name, count) => `${name} vous confie ${count} tâches`,
  severalUpdates: (name, count) => `${name} a mis à jour ${count} tâches`,
  colon: ' : ',
  due: date => `Pour le ${date}`,
  noDue: 'Sans échéance',
  open: 'Ouvrir la tâche',
  translated: 'Traduit automatiquement.',
  noAccount: name =>
    `Sans compte ni application. Vos réponses à cet e-mail vont à ${name}. Vous pouvez arrêter ces messages depuis la page de la tâche.`,
  sentWith: 'Envoyé avec Overto.',
  stop: name => `Ne plus recevoir de messages envoyés par ${name}`,
  emailSettings: 'Choisir les e-mails que vous recevez',
};
