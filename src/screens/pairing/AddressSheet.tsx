import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { parseLanHost, validateLanHost, type LanHostError } from '@/domain/lanHost';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useRuntime } from '@/hooks/useRuntime';

export function AddressSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services } = useRuntime();
  const isMounted = useIsMounted();
  const [address, setAddress] = useState('');
  const [error, setError] = useState<LanHostError | 'noAnswer' | null>(null);
  const [isSearching, setIsSearching] = useState(false);

  function changeAddress(text: string) {
    setAddress(text);
    setError(null);
  }

  async function findGateway() {
    const lanHost = parseLanHost(address);
    setError(validateLanHost(address));
    if (lanHost === null || isSearching) return;

    setIsSearching(true);
    const gateway = await services.gateway.getIdentity(lanHost).catch(() => null);
    setIsSearching(false);
    if (gateway === null) return setError('noAnswer');
    if (!isMounted()) return;
    onClose();
    navigation.navigate('PairGateway', { gateway });
  }

  return (
    <Sheet
      title={t('pairing.typeAddress')}
      subtitle={t('pairing.address.subtitle')}
      onClose={onClose}
    >
      <TextField
        autoFocus
        isVerbatim
        keyboardType="numbers-and-punctuation"
        enterKeyHint="go"
        label={t('pairing.address.label')}
        placeholder={t('pairing.address.placeholder')}
        value={address}
        error={error && t(`pairing.address.${error}`)}
        onChangeText={changeAddress}
        onSubmitEditing={findGateway}
      />
      <Button label={t('pairing.address.submit')} isBusy={isSearching} onPress={findGateway} />
    </Sheet>
  );
}
