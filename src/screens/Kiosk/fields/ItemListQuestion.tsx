import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/common/Layout';

import { Panel } from './Panel';
import { YesNoQuestion } from './YesNoQuestion';

interface ItemListQuestionProps<Item> {
  name: 'medications' | 'allergies';
  hasItems: boolean | null;
  items: Item[];
  emptyItem: Item;
  onChange: (hasItems: boolean | null, items: Item[]) => void;
  /** `path` is the prefix of the item's field names. */
  renderFields: (
    item: Item,
    updateItem: (changes: Partial<Item>) => void,
    path: string,
  ) => ReactNode;
}

/** A yes or no, and after a yes, a list of at least one item. A no hides the items but keeps them. */
export function ItemListQuestion<Item>(props: ItemListQuestionProps<Item>) {
  const { name, hasItems, items, emptyItem, onChange, renderFields } = props;
  const { t } = useTranslation();

  function updateItem(index: number, changes: Partial<Item>) {
    onChange(
      true,
      items.map((item, itemIndex) => (itemIndex === index ? { ...item, ...changes } : item)),
    );
  }

  function removeItem(index: number) {
    const remainingItems = items.filter((_, itemIndex) => itemIndex !== index);
    onChange(remainingItems.length > 0 || null, remainingItems);
  }

  return (
    <>
      <YesNoQuestion
        name={name}
        label={t(`kiosk.${name}.question`)}
        value={hasItems}
        onChange={answer => onChange(answer, items.length > 0 ? items : [emptyItem])}
      />
      {hasItems &&
        items.map((item, index) => {
          const title = t(`kiosk.${name}.itemTitle`, { number: index + 1 });
          return (
            <Panel key={index} role="group" aria-label={title}>
              <Row justify="space-between">
                <AppText variant="strong" color="primary">
                  {title}
                </AppText>
                <IconButton
                  icon={Trash}
                  color="muted"
                  label={t('kiosk.removeItem', { item: title })}
                  onPress={() => removeItem(index)}
                />
              </Row>
              {renderFields(item, changes => updateItem(index, changes), `${name}.${index}`)}
            </Panel>
          );
        })}
      {hasItems && (
        <Button
          label={t(`kiosk.${name}.add`)}
          icon={Plus}
          variant="tinted"
          onPress={() => onChange(true, [...items, emptyItem])}
        />
      )}
    </>
  );
}
