import {useTranslation} from 'react-i18next';
import type {Notification} from '../../../domain/notifications/schemas';
import {addDays, toRegionalDate} from '../../../domain/time';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import {ErrorBanner} from '../../components/errorStates';
import Inline from '../../components/Inline';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {useDateFormat} from '../../language/useLanguage';
import {
  useInbox,
  useMarkAllRead,
  useMarkRead,
  useUnreadCount,
} from '../../network/notifications';
import {HOME} from '../../routes/home';
import {useRouter} from '../../routes/useRouter';
import {useNow} from '../../shared/utils/useNow';
import {getSubjectRoute, SUBJECT_ICONS} from './subjects';

const MarkAllReadButton = (props: {newestId: string; loadedIds: string[]}) => {
  const {t} = useTranslation();
  const {mutate, error, isPending} = useMarkAllRead();
  const markAllRead = () => mutate(props);
  return (
    <>
      <ErrorBanner error={error} onRetry={markAllRead} />
      <Button
        kind="secondary"
        icon="check-all"
        label={t('notifications.markAllRead')}
        busy={isPending}
        onPress={markAllRead}
      />
    </>
  );
};

const NotificationsScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const formatDate = useDateFormat();
  const today = toRegionalDate(useNow());
  const inbox = useInbox();
  const unreadCount = useUnreadCount();
  const {mutate: markRead} = useMarkRead();
  const loadedIds = inbox.data?.map(({id}) => id) ?? [];
  const [newestId] = loadedIds;

  const getSection = ({createdAt}: Notification) => {
    const date = toRegionalDate(new Date(createdAt));
    const relativeDayNames = {
      [today]: t('common.today'),
      [addDays(today, -1)]: t('notifications.yesterday'),
    };
    return {title: relativeDayNames[date] ?? formatDate(date, 'fullDate')};
  };

  const openNotification = ({id, read, subject}: Notification) => {
    if (!read) {
      markRead(id);
    }
    router.open(getSubjectRoute(subject));
  };

  return (
    <Screen
      title={t('notifications.title')}
      footer={
        unreadCount > 0 &&
        newestId && (
          <MarkAllReadButton newestId={newestId} loadedIds={loadedIds} />
        )
      }>
      <QueryList
        query={inbox}
        items={inbox.data}
        getSection={getSection}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.empty'),
          text: t('notifications.emptyHelp'),
          action: {
            kind: 'secondary',
            label: t('common.backHome'),
            onPress: () => router.backTo(HOME),
          },
        }}>
        {notification => (
          <Row
            icon={SUBJECT_ICONS[notification.subject.type]}
            tone={notification.read ? 'secondary' : 'action'}
            title={notification.title}
            caption={notification.body}
            onPress={() => openNotification(notification)}>
            <Inline>
              {!notification.read && (
                <Chip tone="bad" label={t('notifications.unread')} />
              )}
              <AppText kind="caption">
                {formatDate(notification.createdAt, 'time')}
              </AppText>
            </Inline>
          </Row>
        )}
      </QueryList>
    </Screen>
  );
};

export default NotificationsScreen;
