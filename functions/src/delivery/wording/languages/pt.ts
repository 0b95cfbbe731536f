import type { RecipientPhrases } from './en';

export const pt: RecipientPhrases = {
  headings: {
    handOff: name => `${name} pede a você`,
    checkIn: name => `${name} quer saber como vai`,
    note: name => `${name} deixou uma nota`,
    dueChanged: name => `${name} mudou a data`,
    dueKept: name => `${name} manteve a data`,
    reopened: name => `${name} reabriu esta tarefa`,
    cancelled: name => `${name} cancelou esta tarefa`,
    takenOff: name => `${name} tirou isto da sua lista`,
  },
  severalTasks: (name, count) => `${name} passou ${count} tarefas para você`,
  severalUpdates: (name, count) => `${name} atualizou ${count} tarefas`,
  colon: ': ',
  due: date => `Para ${date}`,
  noDue: 'Sem prazo',
  open: 'Abrir a tarefa',
  translated: 'Traduzido automaticamente.',
  noAccount: name =>
    `Sem conta nem aplicativo. As respostas a este e-mail vão para ${name}. Você pode parar estas mensagens na página da tarefa.`,
  sentWith: 'Enviado com o Overto.',
  stop: name => `Não receber mais mensagens de ${name}`,
  emailSettings: 'Escolha quais e-mails você recebe',
};
