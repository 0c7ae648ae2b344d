import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { TextField } from '../controls/TextField';

interface AppSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function AppSearchField({ query, onChange }: AppSearchFieldProps): ReactElement {
  const { t } = useTranslation('appGrades');
  return (
    <TextField
      label={t('search')}
      isLabelHidden
      placeholder={t('search')}
      icon="magnify"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
