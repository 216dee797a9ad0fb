import { getNextModuleColor, parseModuleName, validateModuleName } from './moduleInput';

const economics = { code: 'ECON201', title: 'Microeconomics' };

describe('validateModuleName', () => {
  it('requires a title or a code', () => {
    expect(validateModuleName({ code: ' ', title: '' }, [])).toEqual({
      title: 'Give this module a name.',
    });
  });

  it('rejects another module’s code in any case or spacing', () => {
    expect(validateModuleName({ code: 'econ 201', title: 'Micro' }, [economics])).toEqual({
      code: 'Another module has this code.',
    });
  });

  it('accepts another module’s title under a different code', () => {
    expect(validateModuleName({ ...economics, code: 'ECON202' }, [economics])).toEqual({});
  });

  it('accepts a title of 200 characters', () => {
    expect(validateModuleName({ code: null, title: 'a'.repeat(200) }, [])).toEqual({});
  });

  it('rejects a title of 201 characters', () => {
    expect(validateModuleName({ code: null, title: 'a'.repeat(201) }, [])).toEqual({
      title: 'Use 200 characters or fewer.',
    });
  });
});

describe('parseModuleName', () => {
  it('uses the code as a missing title', () => {
    expect(parseModuleName({ code: ' ABC101 ', title: '' })).toEqual({
      code: 'ABC101',
      title: 'ABC101',
    });
  });
});

describe('getNextModuleColor', () => {
  it('returns the first unused color', () => {
    expect(getNextModuleColor([{ color: 'blue' }, { color: 'orange' }])).toBe('green');
  });
});
