import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {Icon} from '../../../components/icons/Icon';
import {useRequestCode} from '../../../hooks/account/useSignIn';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {showErrorToast} from '../../../services/toast';

const RESEND_DELAY_S = 45;

interface ResendControlProps {
  email: string;
  onCodeSent: () => void;
}

export function ResendControl({
  email,
  onCodeSent,
}: ResendControlProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const codeRequest = useRequestCode();
  const remainingS = RESEND_DELAY_S - Math.floor((nowMs - sentAtMs) / 1000);

  if (remainingS <= 0) {
    return (
      <Button
        label={t('signIn.resend')}
        variant="plain"
        size="small"
        isLoading={codeRequest.isPending}
        onPress={() =>
          codeRequest.mutate(email, {
            onSuccess() {
              setSentAtMs(nowMs);
              onCodeSent();
            },
            onError: showErrorToast,
          })
        }
      />
    );
  }
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-1.5">
      <Icon icon={Clock} size={18} color="textSecondary" />
      <AppText color="textSecondary" className="shrink">
        {t('signIn.resendIn', {
          time: `0:${String(remainingS).padStart(2, '0')}`,
        })}
      </AppText>
    </View>
  );
}
