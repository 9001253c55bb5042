import {
  CODE_ABSENCE_MS,
  createFrameFilter,
  SHARED_VIEW_MS,
} from './frameFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createFrameFilter', () => {
  it('submits a code once however long it stays in view', () => {
    const handleFrame = createFrameFilter();
    const submitCode = jest.fn(() => true);

    for (let frame = 0; frame < 300; frame++) {
      handleFrame('A', submitCode);
      jest.advanceTimersByTime(33);
    }

    expect(submitCode).toHaveBeenCalledTimes(1);
  });

  it('submits a code again after it was out of view', () => {
    const handleFrame = createFrameFilter();
    const submitCode = jest.fn(() => true);
    handleFrame('A', submitCode);

    jest.advanceTimersByTime(CODE_ABSENCE_MS + 1);
    handleFrame('A', submitCode);

    expect(submitCode).toHaveBeenCalledTimes(2);
  });

  it('submits each of two codes that share the view once', () => {
    const handleFrame = createFrameFilter();
    const submitCode = jest.fn(() => true);

    ['A', 'B', 'A', 'B'].forEach(code => handleFrame(code, submitCode));

    expect(submitCode.mock.calls).toEqual([['A'], ['B']]);
  });

  it('submits a code only after the admitted one has left the view', () => {
    const handleFrame = createFrameFilter();
    const submitCode = jest.fn(() => true);
    handleFrame('A', () => true);
    handleFrame('B', submitCode, 'A');
    expect(submitCode).not.toHaveBeenCalled();

    jest.advanceTimersByTime(SHARED_VIEW_MS);
    handleFrame('B', submitCode, 'A');

    expect(submitCode).toHaveBeenCalledWith('B');
  });

  it('offers a declined code again with its next frame', () => {
    const handleFrame = createFrameFilter();
    const submitCode = jest.fn(() => true);
    handleFrame('A', () => false);

    handleFrame('A', submitCode);

    expect(submitCode).toHaveBeenCalledWith('A');
  });
});
