import { useState } from 'react';

import { EmptyState } from '../../components/list/EmptyState';
import { RecyclingList } from '../../components/list/RecyclingList';
import { Frame, useFrame } from '../../components/screen/frame';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useActivity } from '../../hooks/app/useActivity';
import { useText } from '../../locales/useText';
import { byDay } from '../../state/activity/history';
import { Toasts } from '../shell/Toasts';
import { ActivityRow } from './ActivityRow';
import { RunningJobCard } from './RunningJobCard';

export function ActivityScreen() {
  const t = useText();
  const { running, past } = useActivity();
  const [search, setSearch] = useState('');
  const frame = useFrame();
  const isEmpty = running.length === 0 && past.length === 0;

  return (
    <Frame value={{ ...frame, toasts: <Toasts hidesJobs /> }}>
      <Screen
        title={t('navigation.activity')}
        subtitle={t('activity.about')}
        search={isEmpty ? undefined : { label: t('activity.search'), onSearch: setSearch }}
      >
        {isEmpty ? (
          <EmptyState icon="history" title={t('activity.empty')} message={t('activity.emptyHint')} />
        ) : (
          <RecyclingList
            data={byDay(past, search)}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            renderItem={({ item }) =>
              typeof item === 'string' ? <SectionTitle>{item}</SectionTitle> : <ActivityRow entry={item} />
            }
            ListHeaderComponent={
              <>
                {running.length > 0 && <SectionTitle>{t('activity.running')}</SectionTitle>}
                {running.map((job) => (
                  <RunningJobCard key={job.id} job={job} />
                ))}
              </>
            }
            ListEmptyComponent={
              search ? (
                <EmptyState
                  icon="magnify"
                  title={t('common.noMatches', { search })}
                  message={t('common.noMatchesHint')}
                />
              ) : null
            }
          />
        )}
      </Screen>
    </Frame>
  );
}
