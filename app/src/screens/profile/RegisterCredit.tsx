import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { useRegisters } from '../../store/registerStore';

/** The credit of the register that the server's operator has loaded, once this phone has it. */
export default function RegisterCredit() {
  const info = useRegisters((registers) => registers.loadedInfo);
  if (!info) return null;
  return (
    <SettingsRow
      icon="database"
      label={t('about.register')}
      detail={info.credit || t('about.registerUncredited')}
    />
  );
}
