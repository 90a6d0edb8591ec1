import type { SavedAddress } from '@yarn-shop/core/api/address';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { AddressFields, useAddressForm } from '../../components/commerce/AddressFields';
import { Sheet } from '../../components/Sheet';
import { Notice } from '../../components/States';
import { useSaveAddress } from '../../hooks/useAddresses';
import { messageOf } from '../../stores/toast';

export function AddressSheet({ address, onClose }: { address?: SavedAddress; onClose: () => void }) {
  const form = useAddressForm(address && { ...address, line2: address.line2 ?? '' });
  const { isDirty } = form.formState;
  const save = useSaveAddress();
  const [isLeaving, setLeaving] = useState(false);
  const submit = form.handleSubmit((values) =>
    save.mutate({ ...values, id: address?.id }, { onSuccess: onClose }),
  );
  const choices = [
    { label: 'Keep editing', onPress: () => setLeaving(false) },
    { label: 'Discard', onPress: onClose },
  ];

  const footer = (
    <>
      {isLeaving && <Notice tone="warning" message="This address is not saved." actions={choices} />}
      {save.error && <Notice tone="error" message={messageOf(save.error)} />}
      <Button label="Save address" busy={save.isPending} onPress={() => void submit()} />
    </>
  );
  return (
    <Sheet
      title={address ? 'Edit address' : 'New address'}
      onClose={isDirty ? () => setLeaving(true) : onClose}
      footer={footer}
    >
      <AddressFields form={form} />
    </Sheet>
  );
}
