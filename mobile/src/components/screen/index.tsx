import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import House from 'lucide-react-native/icons/house';
import {use, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {HeaderSurface} from '../header-surface';
import {IconButton} from '../icon-button';
import {KeyboardSpacer} from '../keyboard-spacer';
import {SyncStrip} from '../sync-strip';
import {Text} from '../text';
import {useStyles} from './styles';
import {TabActionsContext} from './TabActionsContext';

interface Props {
  title: string;
  /** A tab's header leads to Home; any other leads back. */
  isTab?: boolean;
  /** The first screen of a navigator without tabs, which has nowhere to lead. */
  isRoot?: boolean;
  actions?: ReactNode;
  /** Sits on the gradient below the title, such as a search field. */
  headerContent?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  isTab = false,
  isRoot = false,
  actions,
  headerContent,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tabActions = use(TabActionsContext);
  return (
    <View style={styles.screen}>
      <HeaderSurface>
        <View style={styles.bar}>
          {isTab && (
            <IconButton
              icon={House}
              label={t('navigation.home')}
              onPress={() => navigation.navigate('Tabs', {screen: 'Home'})}
            />
          )}
          {!isTab && !isRoot && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Text
            variant={isTab ? 'screen' : 'section'}
            color="onHeader"
            role="heading"
            numberOfLines={1}
            style={[styles.title, isRoot && styles.rootTitle]}>
            {title}
          </Text>
          {actions}
          {isTab && tabActions}
        </View>
        {headerContent && (
          <View style={styles.headerContent}>{headerContent}</View>
        )}
      </HeaderSurface>
      <SyncStrip />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

/** Padded, scrolling content that ends clear of the floating button, the keyboard and the home bar. */
export function ScrollBody({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}>
      {children}
      <KeyboardSpacer />
    </ScrollView>
  );
}
