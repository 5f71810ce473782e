import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CenteredHeading } from '../../components/CenteredHeading';
import type { IconName } from '../../components/Icon';
import type { IllustrationProps } from '../../components/illustrations/IllustrationBackdrop';
import type { LabeledAction } from '../../components/LabeledAction';
import { Screen } from '../../components/Screen';
import { GrantSuccess } from './GrantSuccess';
import { OfflineRow } from './OfflineRow';
import { RequestFailureBanner } from './RequestFailureBanner';
import type { GrantForm } from './useGrantForm';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Of the window's height. It leaves space for a refusal below the field on a small phone. */
const ILLUSTRATION_HEIGHT_RATIO = 0.17;

interface GrantFormLayoutProps<Refusal> {
  form: GrantForm<unknown, Refusal>;
  Illustration: ComponentType<IllustrationProps>;
  noteIcon: IconName;
  describeRefusal: (refusal: Refusal | 'expired') => {
    title: string;
    message: string;
    action?: LabeledAction;
  };
  /** The field. */
  children: ReactNode;
}

export function GrantFormLayout<Refusal>({
  form: { kind, status, submitText },
  Illustration,
  noteIcon,
  describeRefusal,
  children,
}: GrantFormLayoutProps<Refusal>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (status.name === 'granted') return <GrantSuccess kind={kind} />;

  function renderBanner(): ReactElement {
    if (status.name === 'failed') return <RequestFailureBanner failure={status.failure} />;
    if (status.name === 'refused') {
      return (
        <Banner tone="danger" icon="alert-circle-outline" {...describeRefusal(status.refusal)} />
      );
    }
    return <Banner icon={noteIcon} message={t(`access.${kind}.note`)} />;
  }

  const isSending = status.name === 'sending';
  const buttonLabel = t(isSending ? `access.${kind}.sending` : `access.${kind}.submit`);
  return (
    <Screen
      header={<BackHeader title={t(`access.kind.${kind}`)} />}
      footer={<Button label={buttonLabel} isLoading={isSending} onPress={submitText} />}
    >
      {!isKeyboardVisible && (
        <>
          <Illustration height={height * ILLUSTRATION_HEIGHT_RATIO} />
          <CenteredHeading
            variant="title"
            title={t(`access.${kind}.heading`)}
            message={t(`access.${kind}.message`)}
          />
        </>
      )}
      <OfflineRow isCentered />
      {children}
      {renderBanner()}
    </Screen>
  );
}
