-- PostgreSQL's own parser and lower() follow the database's locale, so search names its characters itself.
-- This drops case, accents and vowel marks, and turns what is not part of a word into spaces.
CREATE FUNCTION search_fold(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(CASE WHEN octet_length(words) = length(words) THEN words ELSE
  replace(replace(replace(translate(
    normalize(regexp_replace(regexp_replace(normalize(words, NFKD),
      '[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\u093c\u200c\u200d\ufe00-\ufe0f]', '', 'g'),
      '[\u0080-\u00bf\u00d7\u00f7\u05be\u060c\u061b\u061f\u06d4\u0964\u0965\u1361-\u1368\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u30fb\U0001f000-\U0001faff]', ' ', 'g'), NFC),
    'ĐđÐðØøŁłıĦħƁɓƊɗƘƙƏəƐɛƆɔŊŋÞÆŒẞ' || 'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЂЄЅІЈЉЊЋЏҐҒҚҢҮҰҲҶҺӘӨ' || 'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς'
      || 'ԱԲԳԴԵԶԷԸԹԺԻԼԽԾԿՀՁՂՃՄՅՆՇՈՉՊՋՌՍՎՏՐՑՒՓՔՕՖ' || 'ىیکة',
    'ddddoollihhbbddkkeeeeoonnþæœß' || 'абвгдежзиклмнопрстуфхцчшщъыьэюяђєѕіјљњћџґғқңүұҳҷһәө' || 'αβγδεζηθικλμνξοπρστυφχψωσ'
      || 'աբգդեզէըթժիլխծկհձղճմյնշոչպջռսվտրցւփքօֆ' || 'ييكه'),
    'æ', 'ae'), 'œ', 'oe'), 'ß', 'ss')
END COLLATE "C");
--> statement-breakpoint
-- Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean do not space their words, so there a term starts at every character.
CREATE FUNCTION search_terms(words text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE
SET search_path FROM CURRENT AS $$
DECLARE
  unspaced constant text := '[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uac00-\ud7a3\U00020000-\U0003134f]+';
  punctuation constant text := E'\t\n\r!"#$%&''()*+,-./:;<=>?@[\\]^_`{|}~';
  folded text := search_fold(words);
BEGIN
  IF octet_length(folded) > length(folded) THEN
    folded := concat_ws(' ', regexp_replace(folded, unspaced, ' ', 'g'), (
      SELECT string_agg(substr(run[1], start, 3), ' ')
      FROM regexp_matches(folded, unspaced, 'g') run, generate_series(1, length(run[1])) start));
  END IF;
  RETURN array(
    SELECT left(term, 60)
    FROM string_to_table(translate(folded, punctuation, repeat(' ', length(punctuation))), ' ') term
    WHERE term <> '');
END $$;
--> statement-breakpoint
-- A filter's value as one term, such as "level=beginner". It starts with "=", so no typed word matches it.
CREATE FUNCTION search_facet(name text, choice text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '=' || name || '=' || left(search_fold(choice), 200);
--> statement-breakpoint
CREATE FUNCTION search_facets(name text, choices text[]) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array(SELECT search_facet(name, choice) FROM unnest(choices) choice WHERE choice IS NOT NULL);
--> statement-breakpoint
CREATE FUNCTION search_words(words text[]) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN search_terms(array_to_string(words, ' '));
--> statement-breakpoint
-- Every typed word, as a prefix. Null, which matches nothing, when no word was typed.
CREATE FUNCTION search_query(typed text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT string_agg('''' || term || ''':*', ' & ') FROM unnest(search_terms(typed)) term)::tsquery;
