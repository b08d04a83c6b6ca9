import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStatusAction } from '@/hooks/useStatusAction';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getBaseName } from '@/lib/sources/relativePath';
import { getEndStatus } from '@/lib/status/runStatus';
import type { Failure, FailureReason, FinishedRun } from '@/lib/storage/runSchemas';
import { FAILURE_DESCRIPTIONS, UNAVAILABLE_LABEL } from '@/lib/text/describeRun';
import { formatBytes, formatDuration, formatNumber } from '@/lib/text/format';

import { CountTiles } from '../CountTiles';
import { getFileIcon } from '../getFileIcon';
import { STATUS_APPEARANCE } from '../statusAppearance';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { LIST_CONTENT_STYLE, Screen } from '../ui/Screen';
import { SectionFooter, SectionHeader, SectionItem } from '../ui/Section';

const DIRECTORY_REASONS: FailureReason[] = ['unreadableDirectory', 'tooDeep', 'tooManyFiles'];

interface Problem {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function RunSummary({ run }: { run: FinishedRun }): ReactNode {
  const { storage } = useApplication();
  const navigation = useAppNavigation();
  const { sources } = useStore(storage.sources.state);
  const status = getEndStatus(run);
  const isSignedIn = useStore(storage.account.state, (account) => account.state === 'signedIn');
  const needsNoFix = status.action === 'seeDetails' || (status.action === 'signIn' && isSignedIn);
  const fix = useStatusAction(needsNoFix ? null : status.action);
  const time = useTimeFormatter();

  const facts = [time.formatDayAndTime(run.endedAt), formatDuration(run.endedAt - run.startedAt)];
  if (run.bytesUploaded > 0) facts.push(formatBytes(run.bytesUploaded));
  const problems: Problem[] = [
    ...sources
      .filter(({ id }) => run.unavailableSourceIds.includes(id))
      .map((source): Problem => ({
        icon: 'folder-off',
        title: source.displayName,
        subtitle: UNAVAILABLE_LABEL,
      })),
    ...run.failures.map(describeFailure),
  ];
  const unlistedCount = run.filesFailed - run.failures.length;

  return (
    <Screen
      title="Backup"
      onBack={navigation.goBack}
      hasList
      footer={
        <>
          <Button
            variant="text"
            label="View diagnostics"
            onPress={() => navigation.navigate('Diagnostics', { runId: run.id })}
          />
          {fix && <Button {...fix} />}
          <Button variant={fix ? 'outlined' : 'filled'} label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <FlashList
        data={problems}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <>
            <Hero
              {...STATUS_APPEARANCE[status.kind]}
              headline={status.headline}
              lines={[facts.join(' · '), status.detail]}
            />
            {run.filesTotal > 0 && <CountTiles counts={run} />}
            {problems.length > 0 && <SectionHeader title="Not backed up" />}
          </>
        }
        renderItem={({ item: { icon, ...text }, index }) => (
          <SectionItem isFirst={index === 0} isLast={index === problems.length - 1}>
            <Row {...text} leading={<IconTile name={icon} />} />
          </SectionItem>
        )}
        ListFooterComponent={
          unlistedCount > 0 ? (
            <SectionFooter text={`And ${formatNumber(unlistedCount)} more. See Diagnostics.`} />
          ) : null
        }
      />
    </Screen>
  );
}

function describeFailure({ sourceName, relativePath, reason }: Failure): Problem {
  const name = getBaseName(relativePath) || sourceName;
  const location = [sourceName, ...relativePath.split('/').slice(0, -1)].join(' / ');
  return {
    icon: DIRECTORY_REASONS.includes(reason) ? 'folder' : getFileIcon(name),
    title: name,
    subtitle:
      relativePath === ''
        ? FAILURE_DESCRIPTIONS[reason]
        : `${location} · ${FAILURE_DESCRIPTIONS[reason]}`,
  };
}
