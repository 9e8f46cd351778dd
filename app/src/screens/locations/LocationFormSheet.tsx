import type { ComponentProps, ReactNode } from 'react';
import SubmitButton from '../../components/controls/SubmitButton';
import Sheet from '../../components/overlays/Sheet';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { confirmDiscard } from '../../store/dialogStore';
import { useNetwork } from '../../store/sync/networkStore';

interface Props extends ComponentProps<typeof SubmitButton> {
  title: string;
  /** Closing then asks first. */
  hasUnsavedChanges: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Under the main button. */
  footer?: ReactNode;
}

/** A sheet with a small form that only the server can save. */
export default function LocationFormSheet(props: Props) {
  const { title, hasUnsavedChanges, onClose, children, footer, label, form } = props;
  const online = useNetwork((network) => network.online);

  const close = async () => {
    if (!hasUnsavedChanges || (await confirmDiscard({ title: t('locations.discard') }))) onClose();
  };
  return (
    <Sheet visible title={title} onClose={close}>
      {children}
      {!online && !form.error && (
        <Notice tone="neutral" icon="wifi" message={t('locations.offline')} />
      )}
      <SubmitButton label={label} form={form} />
      {footer}
    </Sheet>
  );
}
