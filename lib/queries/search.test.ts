import { beforeEach, describe, expect, it } from 'vitest';
import { derivedId } from '@/domain/ids';
import { ANNA, writeEntry } from '@/test/domain/actions';
import { newStoredPractice } from '@/test/domain/stored-practice';
import { search } from './search';

let practice;
beforeEach(async () => {
  practice = await newStoredPractice();
});

const write = (...bodies) => practice.do(...bodies.map((body) => writeEntry(body)));
const hits = async (typed, kind = 'entry') => (await practice.read(search, typed, 50)).hits[kind];
const found = async (typed) => (await hits(typed)).map(({ record }) => record.body).sort();
const snippets = async (typed, kind) =>
  (await hits(typed, kind)).map(({ snippet }) =>
    snippet.map(({ text, marked }) => (marked ? `[${text}]` : text)).join(''),
  );

describe('word forms', () => {
  it.each([
    'тревога ТРЕВОГУ тревоге тревогой тревоги',
    'Фёдор федор Федора Фёдором',
    'Анна Анны Анне Анну Анной',
    'Мария Марии Марию Марией',
    'Андрей Андрея Андрею Андреем',
    'Павел Павла Павлом',
    'Лев Льва Львом',
    'Оля Оле Олю Олей',
    'Иванов Иванова Ивановой Ивановым',
    'мама маме маму мамой',
    'ребёнок ребёнка ребенком дети детей детьми',
    'отец отца отцу отцом отцов',
    'мать матери матерью',
    'дочь дочери дочерью',
    'муж мужа мужем',
    'жена жены женой',
    'брат брата братом братья братьев',
    'сестра сестры сестрой сестёр',
    'семья семье семьёй семей',
    'сон сна сном сны снов снах',
    'день дня днём дней',
    'палец пальца пальцами',
    'любовь любви любовью',
    'парень парня парнем',
    'огонь огня огнём',
    'кашель кашля кашлем',
    'локоть локтя локтем',
    'ошибка ошибки ошибок ошибками',
    'подросток подростка подростков',
    'боль боли болью болей',
    'цель цели целью целей целями',
    'страх страха страхом страхов',
    'гнев гнева гневом',
    'отношения отношений отношениях',
    'паническая панической панических',
    'злой злая злым злого',
    'плакать плакала плакали',
    'злиться злится злилась злюсь',
    'бояться боится боялась боюсь',
    'онлайн-сессия онлайн-сессию онлайн\u2011сессии',
    'feeling feelings feel',
  ])('each of «%s» finds them all', async (line) => {
    const forms = line.split(' ');
    await write(...forms);
    for (const form of forms) expect.soft(await found(form), form).toEqual([...forms].sort());
  });

  it.each(
    'дело кот пора приём покой Надя Вася Тома тема друга семья мой Ася сон вина боли еда'.split(
      ' ',
    ),
  )('«%s» does not find a note of everyday words', async (word) => {
    await write(
      'Для кого-то при этом надо, пока кто-то про вас не скажет о том, что тем более другой ' +
        'раз было семь, а мои планы не всегда идут так, как они сами хотят, едва начавшись',
    );
    expect(await snippets(word)).toEqual([]);
  });

  it('finds a word by its beginning, and only notes with every word typed', async () => {
    await write('тревожность в школе', 'тревога дома', 'школа');
    expect(await found('трев')).toEqual(['тревога дома', 'тревожность в школе']);
    expect(await found('школа трев')).toEqual(['тревожность в школе']);
  });

  it('reads pasted text through its accents, soft hyphens and split letters', async () => {
    await write(`трево\u0301га, само\u00adоценка, ${'тайна'.normalize('NFD')}`);
    expect(await snippets('тревогу самооценка тайна')).toEqual([
      '[тревога], [самооценка], [тайна]',
    ]);
  });
});

describe('punctuation', () => {
  beforeEach(() =>
    write('Поссорились из-за денег', 'Вышла из дома за хлебом', 'Сказала «хватит» NOT now'),
  );

  it.each([
    ['из-за', ['Поссорились из-за денег']],
    ['"хватит', ['Сказала «хватит» NOT now']],
    ['«хватит»*', ['Сказала «хватит» NOT now']],
    ['хватит NOT now', ['Сказала «хватит» NOT now']],
    ['-хлеб', ['Вышла из дома за хлебом']],
    ['хлеб OR денег', []],
    ...['**', '""', '--', "'%", 'words:(^', '', 'и'].map((typed) => [typed, []]),
  ])('in %j is just text', async (typed, bodies) => expect(await found(typed)).toEqual(bodies));
});

describe('a snippet', () => {
  const filler = 'Всё время возвращались к вчерашнему разговору. '.repeat(10);

  it('is a short passage of whole words around the match', async () => {
    await write(`${filler}Говорит про\n\nТРЕВОГУ в школе. ${filler}`);
    const [snippet] = await snippets('тревога в школе');
    expect(snippet).toMatch(/^…к вчерашнему .* про \[ТРЕВОГУ] в \[школе]\. .* вчерашнему…$/);
    expect(snippet.length).toBeLessThan(210);
  });

  it('passes over a word that only contains what was typed', async () => {
    await write(`Бессонница. ${filler}Видела (вещий-сон) дважды.`);
    expect((await snippets('сон'))[0]).toMatch(/^….* Видела \(\[вещий-сон]\) дважды\.$/);
  });

  it('marks the right letters after emoji and a dotted İ', async () => {
    await write('İzmir 🙂 и ёлка');
    expect(await snippets('елку')).toEqual(['İzmir 🙂 и [ёлка]']);
  });
});

describe('kinds', () => {
  beforeEach(async () => {
    await practice.addClient('Фёдор Зайцев', { phones: ['+7 (912) 000-11-22'] });
    await write('Звонил Фёдору');
    const inquiry = { name: 'Ольга', contact: 'тел. 8 912 000 11 22', message: 'От Фёдора' };
    const file = {
      entryId: writeEntry('Звонил Фёдору').id,
      kind: 'pdf',
      name: 'тест_Фёдора.pdf',
      sizeBytes: 9,
    };
    await practice.do(
      { type: 'inquiry.create', id: derivedId('inquiry'), fields: inquiry },
      { type: 'attachment.add', id: derivedId('file'), fields: file, owner: writeEntry('').owner },
    );
  });

  it('are found apart, each with its snippet', async () => {
    expect(await snippets('федор', 'client')).toEqual(['[Фёдор] Зайцев · +7 (912) 000-11-22']);
    expect(await snippets('федор', 'inquiry')).toEqual([
      'Ольга · тел. 8 912 000 11 22 · От [Фёдора]',
    ]);
    expect(await snippets('федор', 'entry')).toEqual(['Звонил [Фёдору]']);
    expect(await snippets('федор', 'attachment')).toEqual(['тест_[Фёдора].pdf']);
  });

  it.each(['89120001122', '8912', '912 000', '1122'])(
    'with a phone are found once by %s',
    async (typed) => {
      expect(await snippets(typed, 'client')).toEqual(['[+7 (912) 000-11-22]']);
      expect(await snippets(typed, 'inquiry')).toEqual(['[8 912 000 11 22]']);
    },
  );

  it("of an erased client's journal are not found", async () => {
    await practice.do({ type: 'client.erase', id: ANNA });
    expect([await hits('федор'), await hits('федор', 'attachment')]).toEqual([[], []]);
  });
});
