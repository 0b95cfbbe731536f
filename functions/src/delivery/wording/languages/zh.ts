import type { RecipientPhrases } from './en';

export const zh: RecipientPhrases = {
  headings: {
    handOff: name => `${name} 请你帮忙`,
    checkIn: name => `${name} 想了解进展`,
    note: name => `${name} 留了言`,
    dueChanged: name => `${name} 更改了日期`,
    dueKept: name => `${name} 保留了原定日期`,
    reopened: name => `${name} 重新开启了任务`,
    cancelled: name => `${name} 取消了任务`,
    takenOff: name => `${name} 收回了任务`,
  },
  severalTasks: (name, count) => `${name} 交给你 ${count} 项任务`,
  severalUpdates: (name, count) => `${name} 更新了 ${count} 项任务`,
  colon: '：',
  due: date => `截止：${date}`,
  noDue: '没有截止日期',
  open: '打开任务',
  translated: '内容为自动翻译。',
  noAccount: name => `无需账号或应用。回复此邮件会发给 ${name}。你可以在任务页面停止接收这些消息。`,
  sentWith: '通过 Overto 发送。',
  stop: name => `不再接收 ${name} 的消息`,
  emailSettings: '选择要接收的邮件',
};
