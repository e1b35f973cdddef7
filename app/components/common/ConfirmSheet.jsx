import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

export default function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <Text>{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label="Not now" onPress={sheet.onClose} />
    </Sheet>
  );
}
