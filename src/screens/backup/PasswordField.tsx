import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/controls/TextField';

export function PasswordField(fieldProps: ComponentProps<typeof TextField>): ReactElement {
  const { t } = useTranslation('backup');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'password.hide' : 'password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
