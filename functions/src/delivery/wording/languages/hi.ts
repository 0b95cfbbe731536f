import type { RecipientPhrases } from './en';

export const hi: RecipientPhrases = {
  headings: {
    handOff: name => `${name} का अनुरोध`,
    checkIn: name => `${name} ने प्रगति पूछी है`,
    note: name => `${name} ने नोट लिखा है`,
    dueChanged: name => `${name} ने तारीख बदली है`,
    dueKept: name => `${name} ने तारीख वही रखी है`,
    reopened: name => `${name} ने काम फिर से खोला है`,
    cancelled: name => `${name} ने काम रद्द किया है`,
    takenOff: name => `${name} ने काम वापस लिया है`,
  },
  severalTasks: (name, count) => `${name} ने आपको ${count} काम सौंपे हैं`,
  severalUpdates: (name, count) => `${name} ने ${count} काम अपडेट किए हैं`,
  colon: ': ',
  due: date => `${date} तक`,
  noDue: 'कोई तय तारीख नहीं',
  open: 'काम खोलें',
  translated: 'अपने-आप अनुवाद किया गया।',
  noAccount: name =>
    `खाते या ऐप की ज़रूरत नहीं। इस ईमेल का जवाब ${name} को जाएगा। आप काम के पेज से ये संदेश बंद कर सकते हैं।`,
  sentWith: 'Overto से भेजा गया।',
  stop: name => `${name} के संदेश बंद करें`,
  emailSettings: 'चुनें कि आपको कौन-से ईमेल मिलें',
};
