CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lowercases, removes accents, and replaces each ASCII punctuation mark.
CREATE FUNCTION normalize_search_text(input text, punctuation_replacement text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN regexp_replace(lower(unaccent(input)), '[!-/:-@[-`{-~]', punctuation_replacement, 'g');

-- Indexes each word both whole and split at punctuation:
-- 'ana@example.com' gives anaexamplecom, ana, example and com.
CREATE FUNCTION build_search_vector(input text) RETURNS tsvector
LANGUAGE sql STABLE PARALLEL SAFE
RETURN array_to_tsvector(array_remove(
  regexp_split_to_array(
    normalize_search_text(input, '') || ' ' || normalize_search_text(input, ' '),
    '\s+'
  ),
  ''
));

-- Matches when every word of the input starts an indexed word, in any order.
-- Null when the input has no word.
CREATE FUNCTION build_search_query(input text) RETURNS tsquery
LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(
  array_to_string(
    array_remove(regexp_split_to_array(normalize_search_text(input, ''), '\s+'), ''),
    ':* & '
  ) || ':*',
  ':*'
)::tsquery;

CREATE INDEX ON orders USING gin (search_vector) WITH (gin_pending_list_limit = 256);
