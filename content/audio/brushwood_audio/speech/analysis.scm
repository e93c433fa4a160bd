;; Festival preamble for festival.py.
(voice_cmu_us_slt_arctic_hts)

;; The default phrasing model also pauses inside clauses; this tree pauses only at punctuation.
(Parameter.set 'Phrase_Method 'cart_tree)
(set! phrase_cart_tree
      '((lisp_token_end_punc matches "[?.!:;,]+")
        ((B))
        ((n.name is 0) ((BB)) ((NB)))))

;; Prints one line per phone: name, one-based token number (0 for a pause), stress,
;; word class, start, end and full-context label.
(define (print_phones utterance)
  (let ((token nil) (token_number 0))
    (utt.synth utterance)
    (set! token (utt.relation.first utterance 'Token))
    (while token
      (set! token_number (+ token_number 1))
      (item.set_feat token "token_number" token_number)
      (set! token (item.next token)))
    (mapcar
     (lambda (segment)
       (format t "%s %s %s %s %s"
               (item.name segment)
               (item.feat segment "R:SylStructure.parent.parent.R:Token.parent.token_number")
               (item.feat segment "R:SylStructure.parent.stress")
               (item.feat segment "R:SylStructure.parent.parent.gpos")
               (hts_feats_output_string segment)))
     (utt.relation.items utterance 'Segment))
    (format t "<END>\n")))
