import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import AppText from './AppText';
import Card from './Card';

interface Props {
  title: string;
  onClose(): void;
}

/** Shows for as long as it is rendered. */
const Dialog = ({title, onClose, children}: PropsWithChildren<Props>) => (
  <Modal
    isVisible
    aria-label={title}
    animationIn="fadeIn"
    animationInTiming={120}
    backdropTransitionInTiming={120}
    backdropOpacity={0.5}
    avoidKeyboard
    onBackdropPress={onClose}
    onBackButtonPress={onClose}>
    <ScrollView style={styles.scroll} keyboardShouldPersistTaps="handled">
      <Card>
        <AppText role="heading" kind="heading">
          {title}
        </AppText>
        {children}
      </Card>
    </ScrollView>
  </Modal>
);

const styles = StyleSheet.create({scroll: {flexGrow: 0}});

export default Dialog;
