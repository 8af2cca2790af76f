import { zodResolver } from '@hookform/resolvers/zod';
import { cartEndpoints, MAX_NOTE_LENGTH, type CartLine } from '@pasyal/core/contracts/carts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSetCartLineMutation } from '../../api/carts';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { LineImage } from '../../components/LineImage';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Card } from '../../design-system/components/Card';
import { EmptyState } from '../../design-system/components/EmptyState';
import { FormTextField } from '../../design-system/components/FormTextField';
import { ListRow } from '../../design-system/components/ListRow';
import type { ScreenProps } from '../../navigation/params';
import { selectCartLine } from '../../store/cartLines';
import { useAppSelector } from '../../store/hooks';

const noteSchema = cartEndpoints.setCartLine.request.pick({ note: true });

function NoteForm({ line }: { line: CartLine }): ReactNode {
  const navigation = useNavigation();
  const [setCartLine, { error }] = useSetCartLineMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: line.note },
  });
  const noteLength = useWatch({ control, name: 'note' })?.length ?? 0;
  const saveNote = handleSubmit(async ({ note }) => {
    const { data } = await setCartLine({ variantId: line.variantId, qty: line.qty, note });
    if (data) navigation.goBack();
  });

  return (
    <>
      <ScreenScrollView>
        <Card>
          <ListRow
            leading={<LineImage url={line.imageUrl} size={48} />}
            title={line.productName}
            subtitle={line.variantName}
          />
        </Card>
        <FormTextField
          control={control}
          name="note"
          label="Your note"
          placeholder="Anything the store should know?"
          hint={`${noteLength} of ${MAX_NOTE_LENGTH} characters. Stores do their best to follow it.`}
          autoFocus
          multiline
          maxLength={MAX_NOTE_LENGTH}
          textAlignVertical="top"
          boxStyle={styles.noteBox}
        />
        <ErrorNotice error={error} />
      </ScreenScrollView>
      <BottomBar>
        <SubmitButton label="Save note" onPress={saveNote} />
      </BottomBar>
      <DiscardChangesGuard hasChanges={formState.isDirty} isSaving={formState.isSubmitting} />
    </>
  );
}

export function CartNoteScreen({ navigation, route }: ScreenProps<'CartNote'>): ReactNode {
  const line = useAppSelector(state => selectCartLine(state, route.params.variantId));
  return (
    <Screen>
      <Header kind="modal" title="Note for the store" />
      {line ? (
        <NoteForm line={line} />
      ) : (
        <EmptyState
          illustration="cart"
          title="This item left your cart"
          message="Add it again to leave a note."
          action={{ label: 'Back to cart', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ noteBox: { minHeight: 120 } });
