import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getPlaceEmoji } from '../../domain/cuisines';
import { CATEGORIES, PRICES } from '../../domain/place';
import { formatPrice } from '../../i18n/placeFormatters';
import type { PlaceFormControl } from './formControl';
import { FormSection } from './FormSection';

interface ChoiceFieldProps {
  control: PlaceFormControl;
}

export function StatusField({ control }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'status' });
  return (
    <SegmentedControl
      label={t('placeEditor.status')}
      options={[
        { value: 'want', label: t('common.status.want') },
        { value: 'been', label: t('common.status.been') },
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function CategoryField({ control }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <FormSection title={t('placeEditor.category')}>
      <ChipRow layout="wrap">
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="radio"
            label={t(`common.category.${category}`)}
            emoji={getPlaceEmoji({ category, cuisines: [] })}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipRow>
    </FormSection>
  );
}

export function PriceField({ control }: ChoiceFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'price' });
  return (
    <FormSection title={t('placeEditor.price')}>
      <SegmentedControl
        label={t('placeEditor.price')}
        options={[
          { value: null, label: t('placeEditor.noPrice') },
          ...PRICES.map(price => ({ value: price, label: formatPrice(price) })),
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </FormSection>
  );
}
