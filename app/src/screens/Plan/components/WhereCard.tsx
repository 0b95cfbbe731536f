import type { PlannedEvent } from '@overto/domain/plan/planEvent';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { RemovableChip } from '../../../components/Chip/RemovableChip';
import { Row } from '../../../components/Layout/Layout';
import { ErrorMessage } from '../../../components/Message/Message';
import { TextField } from '../../../components/TextField/TextField';
import { useLocate } from '../../../hooks/useLocate';

interface Props {
  location: PlannedEvent['location'];
  error: string | undefined;
  onChange(location: PlannedEvent['location']): void;
}

export function WhereCard({ location, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const locate = useLocate();
  const isLost = location === '' && (locate.isError || locate.data === null);

  if (typeof location !== 'string')
    return (
      <Card title={t('plan.where')}>
        <Row>
          <RemovableChip
            label={t('plan.here')}
            removeLabel={t('plan.notHere')}
            onRemove={() => onChange('')}
          />
        </Row>
      </Card>
    );

  return (
    <Card title={t('plan.where')}>
      <TextField
        hideLabel
        label={t('plan.where')}
        placeholder={t('plan.whereExample')}
        hint={t('plan.whereHint')}
        autoCapitalize="words"
        value={location}
        error={error}
        onChangeText={onChange}
      />
      <Row>
        <Button
          kind="secondary"
          icon={LocateFixed}
          label={t('plan.locate')}
          busy={locate.isPending}
          onPress={() => locate.mutate(undefined, { onSuccess: here => here && onChange(here) })}
        />
      </Row>
      <ErrorMessage text={isLost ? t('plan.notLocated') : undefined} />
    </Card>
  );
}
