import { reportAsText, type Point, type Report } from '@overto/domain/writers/report';
import type { ReportRequest } from '@overto/domain/writers/writeReport';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Fetched } from '../../../components/Fetched/Fetched';
import { Column } from '../../../components/Layout/Layout';
import { ProGate } from '../../../components/ProGate/ProGate';
import { Screen } from '../../../components/Screen/Screen';
import { Eyebrow } from '../../../components/Section/Section';
import { Text } from '../../../components/Text/Text';
import { VirtualList } from '../../../components/VirtualList/VirtualList';
import { useReport } from '../../../hooks/useReport';
import { SPACE } from '../../../theme/tokens';
import { CopyAndShare } from './CopyAndShare';
import { PointCard } from './PointCard';

interface Item {
  key: string;
  /** Set on a section's first point. */
  heading: string | null;
  point: Point;
}

function itemsOf({ sections }: Report): Item[] {
  return sections.flatMap(({ heading, points }) =>
    points.map((point, index) => ({
      key: `${heading}/${index}`,
      heading: index === 0 ? heading : null,
      point,
    })),
  );
}

function Overview({ report: { overview, sections } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return sections.length === 0 ? (
    <EmptyState icon={Sparkles} title={t('writers.nothing')} body={overview} />
  ) : (
    <Card tone="tint">
      <Text selectable bold ink="onTint">
        {overview}
      </Text>
    </Card>
  );
}

interface Props {
  title: string;
  request: ReportRequest;
  /** What the report is drawn from, above it. */
  children?: ReactNode;
}

/** Asks for a report, and shows its sections of points with each cited task one tap away. */
export function ReportScreen({ title, request, children }: Props): ReactElement {
  const { t } = useTranslation();
  const answer = useReport(request);
  const report = answer.data;
  const [expanded, setExpanded] = useState<string[]>([]);

  const text =
    report?.sections.length && reportAsText(report, count => t('writers.andMore', { count }));

  const render = ({ key, heading, point }: Item): ReactElement => (
    <Column style={heading !== null && { paddingTop: SPACE.row }}>
      {heading !== null && <Eyebrow>{heading}</Eyebrow>}
      <PointCard
        point={point}
        isExpanded={expanded.includes(key)}
        onExpand={() => setExpanded([...expanded, key])}
      />
    </Column>
  );

  return (
    <Screen fixed title={title} footer={text ? <CopyAndShare text={text} /> : null}>
      <VirtualList
        items={report ? itemsOf(report) : []}
        keyExtractor={item => item.key}
        render={render}
        header={
          <ProGate>
            <Column>
              {children}
              <Fetched answer={answer}>{written => <Overview report={written} />}</Fetched>
            </Column>
          </ProGate>
        }
      />
    </Screen>
  );
}
