import { appLanguageOf } from '@overto/domain/text/language';
import { SECOND } from '@overto/domain/time/durations';
import { useLinkTo } from '@react-navigation/native';
import { attempt } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { speak } from '../../locales/i18n';
import { preloadDeferredModules } from '../deferredModule';
import { usePorts } from '../usePorts';
import { usePreference } from '../usePreference';
import { useSubmit } from '../useSession';
import { useView } from '../useView';

function useAccountLanguage(): void {
  const { i18n } = useTranslation();
  const [, remember] = usePreference('language');
  const language = useView(({ user, kid }) => (user ?? kid)?.language ?? null);
  useEffect(() => {
    if (!language) return;
    remember(appLanguageOf(language));
    void speak(i18n, appLanguageOf(language));
  }, [language, i18n, remember]);
}

/** Only on opening the app: two open devices in different zones must not take turns for ever. */
function useDeviceTimeZone(): void {
  const ports = usePorts();
  const submit = useSubmit();
  const stored = useView(view => view.user?.timeZone ?? null);
  const report = useEffectEvent(() => {
    const { timeZone } = ports.locale();
    if (stored !== null && stored !== timeZone) submit({ type: 'profile', profile: { timeZone } });
  });
  useEffect(() => {
    report();
    return ports.lifecycle.onForeground(() => report());
  }, [ports]);
}

function useLinksAndNotices(): void {
  const { notices, push, onLink } = usePorts();
  const linkTo = useLinkTo();
  // A link to a screen that doesn't exist, or that this account doesn't have, only opens the app.
  const open = useEffectEvent((path: string) => attempt(() => linkTo(path)));
  useEffect(() => onLink(path => open(path)), [onLink]);
  useEffect(() => notices.onOpen(path => open(path)), [notices]);
  useEffect(() => {
    void push?.register();
    return push?.onMessage(notices.show);
  }, [push, notices]);
}

/** What runs for as long as an account is loaded. */
export function useFollowAccount(): void {
  useAccountLanguage();
  useDeviceTimeZone();
  useLinksAndNotices();
  const isComplete = useView(view => view.isComplete);
  useEffect(() => {
    const timer = isComplete ? setTimeout(preloadDeferredModules, SECOND / 2) : undefined;
    return () => clearTimeout(timer);
  }, [isComplete]);
}
