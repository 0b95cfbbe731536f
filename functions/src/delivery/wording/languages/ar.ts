import type { RecipientPhrases } from './en';

export const ar: RecipientPhrases = {
  headings: {
    handOff: name => `طلب من ${name}`,
    checkIn: name => `متابعة من ${name}`,
    note: name => `ملاحظة من ${name}`,
    dueChanged: name => `موعد جديد من ${name}`,
    dueKept: name => `تأكيد للموعد من ${name}`,
    reopened: name => `إعادة فتح مهمة من ${name}`,
    cancelled: name => `إلغاء مهمة من ${name}`,
    takenOff: name => `سحب مهمة كانت من ${name}`,
  },
  severalTasks: (name, count) => `مهام جديدة من ${name} (${count})`,
  severalUpdates: (name, count) => `تحديثات من ${name} على عدة مهام (${count})`,
  colon: ': ',
  due: date => `الموعد: ${date}`,
  noDue: 'بلا موعد',
  open: 'فتح المهمة',
  translated: 'تُرجم النص تلقائيًا.',
  noAccount: name =>
    `لا حاجة إلى حساب أو تطبيق. تصل الردود على هذه الرسالة إلى ${name}. يمكنك إيقاف هذه الرسائل من صفحة المهمة.`,
  sentWith: 'أُرسلت عبر Overto.',
  stop: name => `إيقاف الرسائل من ${name}`,
  emailSettings: 'اختيار الرسائل التي تصلك',
};
