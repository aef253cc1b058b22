import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {TextField} from '@app/components/field/TextField';
import {IconButton} from '@app/components/icon-button';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useDependencies} from '@app/providers/DependenciesContext';
import type {CustomerFormControl} from '../../customerFormSchema';
import {AddRowButton} from './ListFields';
import {styles} from './styles';

const BLANK_SITE = {
  name: '',
  street: '',
  postalCode: '',
  city: '',
  accessNotes: '',
};

export function SiteFields({
  control,
}: {
  control: CustomerFormControl;
}): ReactElement {
  const {t} = useTranslation();
  const {generateId} = useDependencies().device;
  const {fields, append, remove, move} = useFieldArray({
    control,
    name: 'sites',
  });
  return (
    <>
      {fields.map(({id}, index) => (
        <Card key={id} style={styles.card}>
          <Row>
            <Text variant="strong" style={styles.wideColumn}>
              {index === 0
                ? t('customers.mainAddress')
                : t('customers.numberedSite', {number: index + 1})}
            </Text>
            <IconButton
              icon={Trash}
              label={t('customers.removeSite')}
              color="secondaryText"
              onPress={() => remove(index)}
            />
          </Row>
          <TextField
            control={control}
            name={`sites.${index}.street`}
            label={t('customers.street')}
            kind="name"
          />
          <Row style={styles.fieldRow}>
            <View style={styles.narrowColumn}>
              <TextField
                control={control}
                name={`sites.${index}.postalCode`}
                label={t('customers.postalCode')}
                autoCapitalize="characters"
              />
            </View>
            <View style={styles.wideColumn}>
              <TextField
                control={control}
                name={`sites.${index}.city`}
                label={t('customers.city')}
                kind="name"
              />
            </View>
          </Row>
          <TextField
            control={control}
            name={`sites.${index}.name`}
            label={t('customers.siteName')}
            placeholder={t('customers.siteNamePlaceholder')}
          />
          <TextField
            control={control}
            name={`sites.${index}.accessNotes`}
            label={t('customers.accessNotes')}
            placeholder={t('customers.accessNotesPlaceholder')}
            kind="multiline"
          />
          {index > 0 && (
            <Button
              label={t('customers.makeMainAddress')}
              variant="link"
              onPress={() => move(index, 0)}
            />
          )}
        </Card>
      ))}
      <AddRowButton
        label={t(
          fields.length === 0 ? 'customers.addAddress' : 'customers.addSite',
        )}
        rowCount={fields.length}
        onPress={() =>
          append(
            {...BLANK_SITE, id: generateId()},
            {focusName: `sites.${fields.length}.street`},
          )
        }
      />
    </>
  );
}
