import type { Access } from '../../domain/licence/getAccess';
import { HOUR_MS } from '../../domain/time';
import { formatShortDate, formatTime } from '../../i18n/dateFormat';
import { getTranslator } from '../../i18n/i18n';
import type { RootState } from '../../redux/AppStore';
import { setLastNoticeId } from '../../redux/licenceSlice';
import { selectLanguage } from '../../redux/selectors/settingsSelectors';
import { selectAccess } from '../../redux/selectors/statusSelectors';
import type { NotificationContent } from '../../services/NotificationService';
import type { PipelineContext } from '../PipelineContext';

type NoticeStage = 'none' | 'last_day' | 'last_hour' | 'stopped';

function getNoticeStage({ state, remainingMs }: Access): NoticeStage {
  if (state === 'ending_soon') return remainingMs <= HOUR_MS ? 'last_hour' : 'last_day';
  return state === 'expired' || state === 'revoked' ? 'stopped' : 'none';
}

/** The grace period keeps the previous notice, because its outcome is not known yet. */
function selectNoticeId(state: RootState): string | null {
  const access = selectAccess(state);
  if (access.state === 'grace') return state.licence.lastNoticeId;
  const stage = getNoticeStage(access);
  return stage === 'none' ? null : [stage, access.expiresAt].join(':');
}

function formatNotice(state: RootState): NotificationContent | null {
  const access = selectAccess(state);
  const stage = getNoticeStage(access);
  if (stage === 'none' || !access.expiresAt) return null;
  const language = selectLanguage(state);
  const t = getTranslator(language);
  const expiry = {
    date: formatShortDate(language, access.expiresAt),
    time: formatTime(access.expiresAt),
  };
  return {
    title: t(`access.notice.${stage}.title`, expiry),
    body: t(`access.notice.${stage}.body`, expiry),
    buttons: [],
  };
}

/** Warns a day and an hour before access ends and when it has ended, once each. */
export function startExpiryNotices({ store, services, observeValue }: PipelineContext): void {
  observeValue(selectNoticeId, noticeId => {
    const state = store.getState();
    if (noticeId === state.licence.lastNoticeId) return;
    store.dispatch(setLastNoticeId(noticeId));

    // After a reinstall, the server can report access that ended before this setup began.
    const content = state.settings.onboardingCompleted ? formatNotice(state) : null;
    if (content) services.notifications.showAlert('access', content, { screen: 'access' });
    else services.notifications.cancelAlert('access');
  });
}
