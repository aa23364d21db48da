import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FirstScanCard } from '../../components/home/FirstScanCard';
import { FunTiles } from '../../components/home/FunTiles';
import { ScanTiles } from '../../components/home/ScanTiles';
import { SummaryCard } from '../../components/home/SummaryCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { UserAvatar } from '../../components/UserAvatar';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useHistoryScans } from '../../stores/recordStore';
import { useUser } from '../../stores/sessionStore';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { createHomeSummary, getDueSkinScanAge } from '../../utils/homeSummary';
import { getCaptureRoute } from '../../utils/routes';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const router = useRouter();
  const today = useToday();
  const name = useUser()?.displayName;
  const scans = useHistoryScans();
  const isScoreHidden = useIsScoreHidden();
  const summary = createHomeSummary(scans, { isScoreHidden });
  const dueSkinScanAge = getDueSkinScanAge(scans, today);

  return (
    <Screen hasTabBar>
      <PageTitle
        eyebrow={formatDate(today, 'full')}
        title={name ? t('home.namedGreeting', { name }) : t('home.greeting')}
        trailing={
          <Touchable
            aria-label={t('home.openProfile')}
            onPress={() => router.navigate('/profile')}
          >
            <UserAvatar />
          </Touchable>
        }
      />
      {summary ? <SummaryCard {...summary} /> : <FirstScanCard />}
      {dueSkinScanAge !== null && (
        <ListGroup>
          <ListRow
            icon='calendar-outline'
            title={t('home.skinScanDue')}
            subtitle={t('home.skinScanAge', { count: dueSkinScanAge })}
            onPress={() => router.push(getCaptureRoute('skin'))}
          />
        </ListGroup>
      )}
      <ScanTiles />
      <Section title={t('home.funSection')}>
        <FunTiles />
      </Section>
      <Section title={t('home.followSection')}>
        <ListGroup>
          <ListRow
            icon='stats-chart-outline'
            title={t('tabs.tracker')}
            value={
              scans.length > 0
                ? t('home.savedScanCount', { count: scans.length })
                : t('home.trackerSubtitle')
            }
            onPress={() => router.navigate('/tracker')}
          />
          <ListRow
            icon='star-outline'
            title={t('tabs.stars')}
            value={t('home.starsSubtitle')}
            onPress={() => router.navigate('/stars')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
