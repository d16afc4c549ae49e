import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, layout, Surface, TextField, AppText } from '../../../components/common';
import type { FieldState } from '../../../hooks';
import { MAX_OFFICERS, type Officer } from '../../../types';
import { nameKey } from '../../../utils';

const USUAL_ROLES = ['Manager', 'Selector', 'Secretary', 'Chairperson'];

interface OfficerFieldsProps {
  officers: Officer[];
  stateOf(path: string): FieldState;
  onChange(officers: Officer[]): void;
}

export function OfficerFields({ officers, stateOf, onChange }: OfficerFieldsProps): ReactElement {
  const isFree = (role: string): boolean =>
    officers.every((officer) => nameKey(officer.role) !== nameKey(role));
  const add = (): void =>
    onChange([...officers, { role: USUAL_ROLES.find(isFree) ?? '', name: '' }]);
  return (
    <Surface heading="Officers">
      <AppText kind="detail">Up to four, printed on the team sheet.</AppText>
      {officers.map((officer, at) => (
        <View key={at} style={layout.stack}>
          {(['role', 'name'] as const).map((part) => (
            <TextField
              key={part}
              label={`Officer ${at + 1} ${part}`}
              value={officer[part]}
              onChangeText={(text) =>
                onChange(
                  officers.map((one, index) => (index === at ? { ...one, [part]: text } : one)),
                )
              }
              {...stateOf(`officers.${at}.${part}`)}
            />
          ))}
          <ActionButton
            compact
            kind="danger"
            label={`Remove officer ${at + 1}`}
            onPress={() => onChange(officers.filter((_, index) => index !== at))}
          />
        </View>
      ))}
      {officers.length < MAX_OFFICERS && (
        <ActionButton compact kind="outlined" label="Add officer" icon="plus" onPress={add} />
      )}
    </Surface>
  );
}
