import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

const LONG = { characters: 400, lines: 8 };
const FOLDED_LINES = 5;

/** A task's details. Long ones are folded, so that its status and next step stay near the top. */
export function Details({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [wantsAll, setWantsAll] = useState(false);
  const isLong = text.length > LONG.characters || text.split('\n').length > LONG.lines;
  return (
    <Column gap="none">
      <Text selectable numberOfLines={isLong && !wantsAll ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {isLong && (
        <Button
          kind="quiet"
          label={t(wantsAll ? 'task.lessDetails' : 'task.allDetails')}
          onPress={() => setWantsAll(!wantsAll)}
        />
      )}
    </Column>
  );
}
