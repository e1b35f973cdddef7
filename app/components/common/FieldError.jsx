import Text from './Text';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
