-- Removal of an answer that identifies a patient.

-- Splits text into words and separators. `folded` has no letter case and no Turkish diacritics.
CREATE FUNCTION split_tokens(source text)
RETURNS TABLE (token text, folded text, token_index bigint) LANGUAGE sql IMMUTABLE AS $$
    SELECT parts[1], lower(translate(parts[1], 'ÂÇĞIİÖŞÜâçğıöşü', 'acgiiosuacgiosu')), token_index
    FROM regexp_matches(source, '[^\s[:punct:]‘’“”«»…–—]+|.', 'g')
        WITH ORDINALITY AS tokens (parts, token_index)
$$;

-- Masks each of `words` in `comment`. A longer word also matches with a suffix, as in Turkish.
CREATE FUNCTION mask_words(comment text, words text[]) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT string_agg(
        CASE WHEN EXISTS (
            SELECT FROM unnest(words) AS word
            WHERE folded = word OR (length(word) > 3 AND starts_with(folded, word))
        ) THEN '•••' ELSE token END,
        '' ORDER BY token_index
    )
    FROM split_tokens(comment)
$$;

-- No role may update the answers of an approved submission, an earlier revision or a review.
CREATE FUNCTION redact_answer(
    target_id uuid, field_key text, should_clear_comments boolean, redacted_at timestamptz
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    target submissions;
    words text[];
BEGIN
    -- An upload takes the same lock, so it either precedes this call or sees `redacted_keys`.
    SELECT * INTO target FROM submissions
    WHERE id = target_id AND department_id = get_department_id() FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        RAISE insufficient_privilege;
    END IF;
    IF (SELECT * FROM match_goal_ids(target.template_id, target."values" - field_key))
        <> (SELECT * FROM match_goal_ids(target.template_id, target."values"))
    THEN
        RAISE check_violation USING CONSTRAINT = 'field_key';
    END IF;

    words := ARRAY(
        SELECT DISTINCT folded
        FROM (
            SELECT target."values"
            UNION ALL SELECT "values" FROM submission_revisions WHERE submission_id = target_id
        ) AS revisions (answers),
            jsonb_path_query(answers -> field_key, 'strict $.**') AS leaf,
            split_tokens(leaf #>> '{}')
        WHERE jsonb_typeof(leaf) IN ('string', 'number') AND length(folded) > 2
    );

    UPDATE submissions
    SET "values" = "values" - field_key,
        redacted_keys = array_remove(redacted_keys, field_key) || field_key,
        review_comment = CASE WHEN should_clear_comments AND review_comment IS NOT NULL
            THEN '•••' ELSE mask_words(review_comment, words) END,
        updated_at = redacted_at
    WHERE id = target_id;
    UPDATE submission_revisions SET "values" = "values" - field_key WHERE submission_id = target_id;
    UPDATE reviews
    SET comment = CASE WHEN should_clear_comments THEN '•••' ELSE mask_words(comment, words) END
    WHERE submission_id = target_id AND comment IS NOT NULL;
END
$$;

GRANT EXECUTE ON FUNCTION redact_answer TO pinard_head;
