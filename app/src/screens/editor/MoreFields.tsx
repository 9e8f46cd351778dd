import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import TextField from '../../components/fields/TextField';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import { useEditor, useEditorState } from './editorContext';

export const MORE_FIELDS = ['constructionNumber', 'markings', 'placeName'] as const;

/** What a spotter needs only sometimes. Closed, it still shows what it holds. */
export default function MoreFields() {
  const { summary, hasProblem } = useEditorState(({ values, problems }) => ({
    summary: MORE_FIELDS.flatMap((name) => values[name]?.trim() || []).join(' · '),
    hasProblem: MORE_FIELDS.some((name) => problems[name]),
  }));
  const [isOpen, setIsOpen] = useState(false);
  if (hasProblem && !isOpen) setIsOpen(true);
  return (
    <>
      <Touchable
        aria-label={t('editor.more')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.heading}
      >
        <AppText variant="label" color="accent">
          {t('editor.more')}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={10} color="accent" />
        {!isOpen && (
          <AppText variant="small" color="muted" numberOfLines={1} style={styles.summary}>
            {summary}
          </AppText>
        )}
      </Touchable>
      {isOpen && MORE_FIELDS.map((name) => <MoreField key={name} name={name} />)}
    </>
  );
}

function MoreField({ name }: { name: (typeof MORE_FIELDS)[number] }) {
  const { drafts } = useEditor();
  const { value, error } = useEditorState(({ values, problems }) => ({
    value: values[name] ?? '',
    error: problems[name],
  }));
  return (
    <TextField
      label={t(`editor.${name}`)}
      hint={t(`editor.${name}Hint`)}
      value={value}
      error={error}
      onChangeText={(text) => drafts.choose({ [name]: text })}
      autoCapitalize={name === 'constructionNumber' ? 'characters' : 'sentences'}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

const styles = StyleSheet.create({
  heading: { ...row, gap: space.sm, marginVertical: -space.sm },
  summary: { flex: 1 },
});
