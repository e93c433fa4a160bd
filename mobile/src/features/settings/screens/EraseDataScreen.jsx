import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button } from '../../../components/shared/Button';
import { GradientHeader } from '../../../components/shared/GradientHeader';
import { IllustratedText } from '../../../components/shared/IllustratedText';
import { MenuGroup } from '../../../components/shared/MenuGroup';
import { MenuRow } from '../../../components/shared/MenuRow';
import { Screen } from '../../../components/shared/Screen';
import { TextField } from '../../../components/shared/TextField';
import { useForm } from '../../../hooks/useForm';
import { useSave } from '../../../hooks/useSave';
import { eraseAllData } from '../../../store/thunks/deletion';

const CONFIRMATION_WORD = 'ERASE';
const confirmationSchema = z.object({
  word: z
    .string()
    .trim()
    .toUpperCase()
    .refine((word) => word === CONFIRMATION_WORD, `Type the word ${CONFIRMATION_WORD} first.`),
});

export function EraseDataScreen({ navigation }) {
  const save = useSave();
  const [isErasing, setIsErasing] = useState(false);
  const { scrollRef, getFieldProps, validateValues } = useForm(confirmationSchema, { word: '' });

  // The field is the last element, where the keyboard and the footer would cover it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [scrollRef]);

  async function submitErasure() {
    if (!validateValues()) {
      return;
    }
    setIsErasing(true);
    const { isSaved } = await save(eraseAllData());
    if (isSaved) {
      navigation.getParent().reset({ index: 0, routes: [{ name: 'Welcome' }] });
    } else {
      setIsErasing(false);
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<GradientHeader title="Erase all data" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Erase everything"
          variant="danger"
          isLoading={isErasing}
          onPress={submitErasure}
        />
      }
    >
      <MenuGroup>
        <IllustratedText
          imageKey="spots/erase"
          title="This can’t be undone"
          text="It removes every profile, with its history, stars, stickers and reminders."
        />
        <MenuRow
          icon="restore"
          tone="mint"
          title="A purchase can be restored"
          detail="Use Restore purchases under Family unlock. Erasing doesn’t cancel a yearly plan."
        />
      </MenuGroup>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getFieldProps('word')}
      />
    </Screen>
  );
}
