import { LANGUAGE_NAMES, languageOf, LANGUAGES } from '@overto/domain/text/language';
import { wireAnswers } from './actions/answers';
import { wireOpened } from './actions/opened';
import { wireSheets } from './actions/sheets';
import { chooseLanguage, refresh } from './session';
import { state } from './state';
import { byId, create, setVisible } from './view/dom';
import { paint } from './view/paint';

wireAnswers();
wireOpened();
const offerStop = wireSheets();

const picker = byId<HTMLSelectElement>('language');
picker.append(
  ...LANGUAGES.map(lang => create('option', { value: lang, lang }, LANGUAGE_NAMES[lang])),
);
picker.onchange = () => chooseLanguage(languageOf(picker.value));

byId('original').onclick = () => {
  state.showsOriginal = !state.showsOriginal;
  paint();
};

byId('retry').onclick = () => {
  setVisible('notice', false);
  setVisible('loading', true);
  return refresh();
};

// A second link opened in the same tab changes only the fragment, which loads nothing by itself.
addEventListener('hashchange', () => location.reload());
addEventListener('online', refresh);
document.addEventListener('visibilitychange', () => document.hidden || refresh());

void refresh().then(() => {
  if (location.search === '?stop' && state.view?.stop === null) offerStop();
});
