/**
 * Returns a function that reduces a list to a state. If the list only extends that of the previous call, it reduces just
 * the appended values, so one more outbox item costs the same however many precede it.
 */
export function createIncrementalReducer<Value, State>(
  createState: () => State,
  reduceValues: (state: State, values: readonly Value[]) => State,
): (values: readonly Value[]) => State {
  let reducedValues: readonly Value[] = [];
  let state = createState();
  return (values) => {
    const isExtension = reducedValues.every((value, index) => value === values[index]);
    state = isExtension ? reduceValues(state, values.slice(reducedValues.length)) : reduceValues(createState(), values);
    reducedValues = values;
    return state;
  };
}
