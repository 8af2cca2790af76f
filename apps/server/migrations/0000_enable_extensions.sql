CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- An index on brands uses these two functions, so they precede the tables.

-- Returns the words of `phrase` in lower case, without accents, apostrophes or other symbols.
CREATE FUNCTION split_search_words(phrase text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(
  regexp_split_to_array(replace(lower(unaccent('unaccent', phrase)), '''', ''), '[^[:alnum:]]+'),
  ''
);

CREATE FUNCTION build_brand_vector(name text, tagline text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(split_search_words(name || ' ' || tagline));
