import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import { useToastStore } from '../../store/toastStore';
import { column, row, size, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import IconButton from '../controls/IconButton';

interface Props {
  title: string;
  actions?: ReactNode;
  /** A tab has a large title and no way back. */
  isTab: boolean;
}

export default function ScreenHeader({ title, actions, isTab }: Props) {
  const navigation = useNavigation();
  const place = actions ? 'belowHeader' : isTab ? 'overTitle' : 'besideBack';
  useFocusEffect(useCallback(() => useToastStore.setState({ place }), [place]));
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={isTab ? 'heading' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={isTab ? styles.tabTitle : styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...column, ...row, minHeight: size.header, gap: space.xs, paddingHorizontal: space.xs },
  tabHeader: { paddingLeft: space.gutter, paddingRight: space.sm },
  title: { flex: 1 },
  tabTitle: { flexGrow: 1, flexShrink: 0 },
});
