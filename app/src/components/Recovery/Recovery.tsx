import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Centre } from '../Layout/Layout';

function Apology({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Centre>
      <EmptyState icon={LifeBuoy} title={t('sync.crashed.title')} body={t('sync.crashed.body')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Centre>
  );
}

/** Stands in for screens that failed to draw, in place of a blank page. */
export class Recovery extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <Apology onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
