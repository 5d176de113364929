import { apportionTotal } from '../arithmetic';

describe('apportionTotal', () => {
  it('divides in proportion to the weights', () => {
    expect(apportionTotal(100, [1, 0, 3])).toEqual([25, 0, 75]);
  });

  it('rounds so that the parts add up to the total', () => {
    expect(apportionTotal(100, [1, 1, 1])).toEqual([33, 34, 33]);
  });

  it('divides equally if all weights are 0', () => {
    expect(apportionTotal(10, [0, 0])).toEqual([5, 5]);
  });
});
