import type { ComponentProps, ReactNode } from 'react';
import Notice from '../../components/status/Notice';
import Sheet from '../../components/overlays/Sheet';
import SubmitButton from '../../components/controls/SubmitButton';
import { t } from '../../i18n/t';
import { confirm } from '../../store/dialogStore';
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
  const mayDiscard = () =>
    confirm({
      title: t('locations.discard'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
  const close = async () => {
    if (!hasUnsavedChanges || (await mayDiscard())) onClose();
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
