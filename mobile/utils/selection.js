/** Adds `item` to `selectedItems` or removes it. The result is in the order of `allItems`. */
export const toggleSelection = (allItems, selectedItems, item) =>
  allItems.filter((candidate) =>
    candidate === item ? !selectedItems.includes(item) : selectedItems.includes(candidate),
  );
