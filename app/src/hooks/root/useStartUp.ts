import { appLanguageOf } from '@overto/domain/text/language';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { speak } from '../../locales/i18n';
import { deviceKey } from '../../repositories/keys';
import { keepRecord, readRecord } from '../../repositories/records';
import { preferred, type Preferences } from '../../store/preferences';
import { accountChanged, type Account } from '../../store/session';
import { useAppState } from '../../store/store';
import { observed } from '../../store/surroundings';
import { usePorts } from '../usePorts';

/** Restores who was signed in and what they prefer, with no network, and keeps both on disk. */
export function useStartUp(): void {
  const ports = usePorts();
  const dispatch = useDispatch();
  const { i18n } = useTranslation();
  const { isKnown, account } = useAppState(state => state.session);
  const preferences = useAppState(state => state.preferences);

  useEffect(() => {
    if (isKnown) return;
    void Promise.all([
      readRecord<Account>(ports.storage, deviceKey('session')),
      readRecord<Preferences>(ports.storage, deviceKey('preferences')),
      ports.posture(),
    ]).then(async ([stored, chosen, posture]) => {
      const locale = ports.locale();
      await speak(i18n, chosen?.language ?? appLanguageOf(locale.tag));
      dispatch(observed({ posture, locale, now: ports.now() }));
      dispatch(preferred({ ...chosen }));
      dispatch(accountChanged(stored));
    });
  }, [ports, dispatch, i18n, isKnown]);

  useEffect(() => {
    if (isKnown) keepRecord(ports.storage, deviceKey('session'), account);
  }, [ports, isKnown, account]);

  useEffect(() => {
    if (isKnown) keepRecord(ports.storage, deviceKey('preferences'), preferences);
  }, [ports, isKnown, preferences]);
}
