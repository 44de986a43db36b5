import { useForm, useWatch } from 'react-hook-form';

import { findArea, findNearestArea, isPlausibleArea } from '../../utils/area';

const DEFAULT_AREA = findArea('Arada');

const DEFAULT_DRAFT = {
  coordinates: { lat: DEFAULT_AREA.lat, lng: DEFAULT_AREA.lng },
  areaName: DEFAULT_AREA.name,
  isNameTyped: false,
  isPinPlaced: false,
};

/** Holds the pin and the name in the area sheet until the user confirms them. */
export const useAreaDraft = () => {
  const { control, handleSubmit, reset, getValues } = useForm({ defaultValues: DEFAULT_DRAFT });
  const values = useWatch({ control });
  const updateDraft = (changes) => reset({ ...getValues(), ...changes });

  const startFromArea = ({ areaName, lat, lng }) =>
    reset({
      ...DEFAULT_DRAFT,
      ...(areaName && { areaName, coordinates: { lat, lng }, isNameTyped: !findArea(areaName) }),
    });

  const startFromLocation = (coordinates) =>
    reset({
      coordinates,
      areaName: findNearestArea(coordinates).name,
      isNameTyped: false,
      isPinPlaced: true,
    });

  const movePin = (coordinates) =>
    updateDraft({
      coordinates,
      areaName: values.isNameTyped ? values.areaName : findNearestArea(coordinates).name,
      isPinPlaced: true,
    });

  // Correcting the suggested name keeps a placed pin; any other choice moves it to the centre.
  const selectArea = ({ name, ...center }) => {
    const keepsPin = values.isPinPlaced && isPlausibleArea(center, values.coordinates);
    updateDraft({
      areaName: name,
      coordinates: keepsPin ? values.coordinates : center,
      isPinPlaced: keepsPin,
    });
  };

  const toggleNameInput = () =>
    updateDraft({
      areaName: values.isNameTyped ? findNearestArea(values.coordinates).name : '',
      isNameTyped: !values.isNameTyped,
    });

  return {
    ...values,
    control,
    handleSubmit,
    startFromArea,
    startFromLocation,
    movePin,
    selectArea,
    toggleNameInput,
  };
};
