import {findTrailingToken} from './trailingToken';

describe('findTrailingToken', () => {
  it('finds a token typed after earlier search text', () => {
    const token = '0123456789ABCDEF0123456789ABCDEF';
    expect(findTrailingToken(`ada${token} `)).toBe(token);
  });

  it('ignores an order number', () => {
    expect(findTrailingToken('7K4M-2QX9')).toBeUndefined();
  });
});
