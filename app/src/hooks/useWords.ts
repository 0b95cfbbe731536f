import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { createWords, type Words } from '../locales/words';
import { useAppState } from '../store/store';
import { useNow } from './useSurroundings';

const wordsFor = lruMemoize(createWords);

/** Names, dates and errors, worded for this user at this moment. */
export function useWords(): Words {
  const { i18n } = useTranslation();
  return wordsFor(
    i18n,
    i18n.language,
    useAppState(state => state.surroundings.locale),
    useNow(),
  );
}
